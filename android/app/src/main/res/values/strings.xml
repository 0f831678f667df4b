<resources>
    <string name="app_name">Milli</string>
</resources>
