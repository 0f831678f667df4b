<?xml version="1.0" encoding="utf-8"?>
<!-- Overrides the FileProvider paths of react-native-mail and react-native-blob-util, which cover all app data. -->
<paths>
    <cache-path name="shared" path="shared/" />
</paths>
