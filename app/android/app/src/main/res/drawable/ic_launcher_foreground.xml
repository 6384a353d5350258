<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
  <group android:scaleX="1.5" android:scaleY="1.5"
      android:translateX="36" android:translateY="30">
    <path android:fillColor="#FFD700" android:fillType="evenOdd" android:pathData="M12 0a12 12 0 0 1 12 12c0 7.2-7.3 15.5-10.7 19.4a1.7 1.7 0 0 1-2.6 0C7.3 27.5 0 19.2 0 12A12 12 0 0 1 12 0ZM12 6.5a5.5 5.5 0 1 0 0 11a5.5 5.5 0 0 0 0-11ZM12 9.5a2.5 2.5 0 1 0 0 5a2.5 2.5 0 0 0 0-5Z"/>
  </group>
</vector>
