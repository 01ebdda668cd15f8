rules_version = '2';

// Whatever is not allowed here is denied. Records, entitlements, roles and the catalogue are reached only through the API.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      function isName(name) {
        return name == null || (name is string && name.size() > 0 && name.size() <= 100);
      }

      function isProfileChange(before, after) {
        let changed = after.diff(before).affectedKeys();
        return changed.hasOnly(['displayName', 'language', 'level'])
          && (!changed.hasAny(['displayName']) || isName(after.displayName))
          && after.language in ['en', 'nl', 'ru']
          && after.level in ['beginner', 'intermediate', 'advanced'];
      }

      allow get: if isOwner();
      allow update: if isOwner() && isProfileChange(resource.data, request.resource.data);
    }
  }
}
