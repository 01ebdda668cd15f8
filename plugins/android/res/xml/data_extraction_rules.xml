<?xml version="1.0" encoding="utf-8"?>
<!-- The rule of backup_rules.xml, for Android 12 and later. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="database" path="RKStorage" />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="RKStorage" />
  </device-transfer>
</data-extraction-rules>
