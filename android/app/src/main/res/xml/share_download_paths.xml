<?xml version="1.0" encoding="utf-8"?>
<!-- Overrides the FileProvider paths of react-native-share, which cover the whole cache and Download. -->
<paths>
    <cache-path name="shared" path="shared/" />
</paths>
