<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppDatePicker" parent="android:Widget.Material.DatePicker">
        <item name="android:headerBackground">@color/picker_header</item>
    </style>

    <style name="AppTimePicker" parent="android:Widget.Material.TimePicker">
        <item name="android:headerBackground">@color/picker_header</item>
    </style>
</resources>
