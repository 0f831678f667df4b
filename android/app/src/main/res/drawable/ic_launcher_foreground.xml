<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.33" android:scaleY="0.33" android:translateX="34.2" android:translateY="26.6">
        <path
            android:fillColor="#1DB3B3"
            android:pathData="M60,4C60,4 8,66 8,104a52,52 0 0 0 104,0C112,66 60,4 60,4Z" />
        <path
            android:fillColor="#087878"
            android:pathData="M8.35,98.4Q34.17,92.81 60,100.56Q85.99,108.36 111.98,102.64L112,104a52,52 0 0 1 -104,0Q8,101.25 8.35,98.4Z" />
        <path
            android:pathData="M46,68H74M52,90H68M46,112H74M52,134H68"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
    </group>
</vector>
