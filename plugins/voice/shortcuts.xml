<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="actions.intent.START_EXERCISE">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="$SCHEME://voice/start" />
    </intent>
  </capability>
  <capability android:name="actions.intent.RECORD_EXERCISE">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="$SCHEME://voice/log{?reps}" />
      <parameter android:name="exercise.repetitions" android:key="reps" />
    </intent>
  </capability>
  <shortcut android:shortcutId="start" android:shortcutShortLabel="@string/shortcut_start">
    <intent android:action="android.intent.action.VIEW" android:data="$SCHEME://voice/start" android:targetPackage="$PACKAGE" android:targetClass="$PACKAGE.MainActivity" />
  </shortcut>
  <shortcut android:shortcutId="log" android:shortcutShortLabel="@string/shortcut_log">
    <intent android:action="android.intent.action.VIEW" android:data="$SCHEME://voice/log" android:targetPackage="$PACKAGE" android:targetClass="$PACKAGE.MainActivity" />
  </shortcut>
</shortcuts>
