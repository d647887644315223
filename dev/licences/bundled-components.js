// What ships in the app without being an npm package of the JavaScript bundle. An entry without licencePath takes
// the standard text in texts/. Boost and fmt need no notice in compiled form.

const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.'

export const FONTS = [
  { name: 'Commit Mono', licenceId: 'OFL-1.1', licencePath: 'assets/fonts/CommitMono-LICENSE.txt' },
  { name: 'Departure Mono', licenceId: 'OFL-1.1', licencePath: 'assets/fonts/DepartureMono-LICENSE.txt' },
  { name: 'Material Design Icons', licenceId: 'Apache-2.0', copyright: 'Pictogrammers' }
]

export const NATIVE_LIBRARIES = [
  { name: 'AndroidX and Media3', licenceId: 'Apache-2.0', copyright: 'Copyright The Android Open Source Project' },
  { name: 'double-conversion', licenceId: 'BSD-3-Clause', copyright: 'Copyright 2006-2012, the V8 project authors.' },
  { name: 'EventBus', licenceId: 'Apache-2.0', copyright: 'Copyright Markus Junginger, greenrobot' },
  { name: 'fast_float', licenceId: 'MIT', copyright: 'Copyright (c) The fast_float authors' },
  { name: 'Folly, fbjni and SoLoader', licenceId: 'Apache-2.0', copyright: META_COPYRIGHT },
  { name: 'glog', licenceId: 'BSD-3-Clause', copyright: 'Copyright (c) Google Inc.' },
  { name: 'Guava', licenceId: 'Apache-2.0', copyright: 'Copyright The Guava Authors' },
  { name: 'Hermes, Yoga and Fresco', licenceId: 'MIT', copyright: META_COPYRIGHT },
  { name: 'Kotlin', licenceId: 'Apache-2.0', copyright: 'Copyright JetBrains s.r.o. and Kotlin Programming Language contributors' },
  { name: 'OkHttp and Okio', licenceId: 'Apache-2.0', copyright: 'Copyright Square, Inc.' }
]
