<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.3" android:scaleY="0.3" android:translateX="36" android:translateY="29">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M60,4C60,4 8,66 8,104a52,52 0 0 0 104,0C112,66 60,4 60,4ZM46,65H74a3,3 0 0 1 0,6H46a3,3 0 0 1 0,-6ZM52,87H68a3,3 0 0 1 0,6H52a3,3 0 0 1 0,-6ZM46,109H74a3,3 0 0 1 0,6H46a3,3 0 0 1 0,-6ZM52,131H68a3,3 0 0 1 0,6H52a3,3 0 0 1 0,-6Z" />
    </group>
</vector>
