verifyDepsBeforeRun: install
overrides:
  lightningcss: 1.30.1
onlyBuiltDependencies:
  - esbuild
  - '@shopify/react-native-skia'
ignoredBuiltDependencies:
  - sharp
