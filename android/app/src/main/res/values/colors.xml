<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F3F8F7</color>
    <color name="surface">#FFFFFF</color>
    <color name="primary">#087878</color>
    <color name="picker_header">#076B6B</color>
    <color name="ic_launcher_background">#DDF5F3</color>
</resources>
