<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#0B1617</color>
    <color name="surface">#142325</color>
    <color name="primary">#5ED4D4</color>
    <color name="picker_header">#0C4D4E</color>
</resources>
