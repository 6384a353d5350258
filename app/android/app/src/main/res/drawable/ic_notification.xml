<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="24" android:viewportHeight="24">
  <group android:scaleX="0.625" android:scaleY="0.625"
      android:translateX="4.5" android:translateY="2">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M12 0a12 12 0 0 1 12 12c0 7.2-7.3 15.5-10.7 19.4a1.7 1.7 0 0 1-2.6 0C7.3 27.5 0 19.2 0 12A12 12 0 0 1 12 0ZM12 6.5a5.5 5.5 0 1 0 0 11a5.5 5.5 0 0 0 0-11ZM12 9.5a2.5 2.5 0 1 0 0 5a2.5 2.5 0 0 0 0-5Z"/>
  </group>
</vector>
