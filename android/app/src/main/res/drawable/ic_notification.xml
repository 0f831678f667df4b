<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group android:scaleX="0.14" android:scaleY="0.14" android:translateX="3.6" android:translateY="0.8">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M60,4C60,4 8,66 8,104a52,52 0 0 0 104,0C112,66 60,4 60,4ZM46,68H74a6,6 0 0 1 0,12H46a6,6 0 0 1 0,-12ZM53,95H67a6,6 0 0 1 0,12H53a6,6 0 0 1 0,-12ZM46,122H74a6,6 0 0 1 0,12H46a6,6 0 0 1 0,-12Z" />
    </group>
</vector>
