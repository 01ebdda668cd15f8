<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. RKStorage is AsyncStorage's database, and an include rule excludes everything else. -->
<full-backup-content>
  <include domain="database" path="RKStorage" />
</full-backup-content>
