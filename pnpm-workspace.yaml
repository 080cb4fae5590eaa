verifyDepsBeforeRun: install
# An install that precedes a command must not mix with that command's output.
useStderr: true
# Node 20 expands no file patterns, and neither does the Windows shell.
shellEmulator: true
overrides:
  lightningcss: 1.30.1
onlyBuiltDependencies:
  - esbuild
  - '@shopify/react-native-skia'
ignoredBuiltDependencies:
  - sharp
patchedDependencies:
  # Filtering a list could throw for a row that had just left it.
  '@shopify/flash-list@2.0.2': patches/@shopify__flash-list@2.0.2.patch
  # A chart followed every context above it, and so was drawn again at each navigation.
  victory-native@42.0.1: patches/victory-native@42.0.1.patch
