<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/primary</item>
        <item name="colorAccent">@color/primary</item>
        <item name="android:colorBackground">@color/background</item>
        <item name="android:colorBackgroundFloating">@color/surface</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:datePickerStyle">@style/AppDatePicker</item>
        <item name="android:timePickerStyle">@style/AppTimePicker</item>
    </style>

    <style name="LaunchTheme" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/background</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="postSplashScreenTheme">@style/AppTheme</item>
    </style>

    <style name="AppDatePicker" parent="android:Widget.Material.Light.DatePicker">
        <item name="android:headerBackground">@color/picker_header</item>
    </style>

    <style name="AppTimePicker" parent="android:Widget.Material.Light.TimePicker">
        <item name="android:headerBackground">@color/picker_header</item>
    </style>
</resources>
