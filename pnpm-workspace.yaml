verifyDepsBeforeRun: install
# An install that precedes a command must not mix with that command's output.
useStderr: true
overrides:
  lightningcss: 1.30.1
onlyBuiltDependencies:
  - esbuild
  - '@shopify/react-native-skia'
ignoredBuiltDependencies:
  - sharp
