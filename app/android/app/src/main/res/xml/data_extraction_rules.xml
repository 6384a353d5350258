<?xml version="1.0" encoding="utf-8"?>
<!--
  Since Android 12, allowBackup no longer covers a move to a new phone. Nothing may travel:
  the tokens belong to this device, and the rest is a cache of what the server holds.
-->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="."/>
    <exclude domain="file" path="."/>
    <exclude domain="database" path="."/>
    <exclude domain="sharedpref" path="."/>
  </cloud-backup>
  <device-transfer>
    <exclude domain="root" path="."/>
    <exclude domain="file" path="."/>
    <exclude domain="database" path="."/>
    <exclude domain="sharedpref" path="."/>
  </device-transfer>
</data-extraction-rules>
