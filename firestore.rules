rules_version = '2';

// Clients write only their own profile fields and their own blocks. Cloud Functions write the rest.
service cloud.firestore {
  match /databases/{database}/documents {
    function getCallerPath() {
      return /databases/$(database)/documents/users/$(request.auth.uid);
    }

    // A deleted user's token stays valid for an hour, so the profile must exist too.
    function isSignedIn() {
      return request.auth != null && exists(getCallerPath());
    }

    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId && isSignedIn();
    }

    function isEditor() {
      return isSignedIn() && get(getCallerPath()).data.role == 'editor';
    }

    // Mirrors displayNameSchema: 2 to 30 characters, one visible, no control or bidirectional override.
    function isValidDisplayName(name) {
      return name is string
        && name.size() >= 2
        && name.size() <= 30
        && name.matches('[^\\p{Cc}\\x{2028}-\\x{202E}\\x{2066}-\\x{2069}]*')
        && !name.matches('[\\p{Z}\\p{Cf}\\p{M}\\x{115F}\\x{1160}\\x{2800}\\x{3164}\\x{FFA0}]*');
    }

    function isCalendarDate(text) {
      return text is string && text.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    function parseCalendarDate(text) {
      return timestamp.date(int(text[0:4]), int(text[5:7]), int(text[8:10]));
    }

    // Mirrors staySchema: both dates or neither, and at most 60 dates, counting both ends.
    function isValidStay(stayStart, stayEnd) {
      return (stayStart == null && stayEnd == null)
        || (isCalendarDate(stayStart)
          && isCalendarDate(stayEnd)
          && stayStart <= stayEnd
          && parseCalendarDate(stayEnd) < parseCalendarDate(stayStart) + duration.value(60, 'd'));
    }

    match /{collectionName}/{documentId} {
      allow read: if collectionName in [
        'events', 'venues', 'tracks', 'videos', 'usefulNumbers', 'announcements', 'forecast'
      ];
    }

    match /users/{userId} {
      // Readable while absent, which is how the app detects a first sign-in or a deleted account.
      allow get: if request.auth != null && request.auth.uid == userId;
      allow update: if isOwner(userId)
        && request.resource.data.diff(resource.data).affectedKeys()
          .hasOnly(['displayName', 'stayStart', 'stayEnd', 'allowContact'])
        && isValidDisplayName(request.resource.data.displayName)
        && isValidStay(request.resource.data.stayStart, request.resource.data.stayEnd)
        && request.resource.data.allowContact is bool;
    }

    match /attendance/{attendanceId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /blocks/{blockId} {
      allow read: if isOwner(resource.data.blockerId);
      allow create, update: if isOwner(request.resource.data.blockerId)
        && request.resource.data.keys().hasOnly(['blockerId', 'blockedId', 'blockedName'])
        && request.resource.data.blockedId.matches('[A-Za-z0-9-]{1,64}')
        && request.resource.data.blockedId != request.auth.uid
        && blockId == request.resource.data.blockerId + '_' + request.resource.data.blockedId
        && request.resource.data.blockedName is string
        && request.resource.data.blockedName.size() <= 30;
      // Tests the id, so that a repeated deletion succeeds and a refusal reveals nothing.
      allow delete: if isOwner(blockId.split('_')[0]);
    }

    match /conversations/{conversationId} {
      // Members come from the id, because the conversation document is absent until its first message.
      function isMember() {
        return isSignedIn() && request.auth.uid in conversationId.split('_');
      }

      allow get: if isMember();
      allow list: if isSignedIn() && request.auth.uid in resource.data.memberIds;

      match /messages/{messageId} {
        allow read: if isMember();
        allow read: if conversationId == 'resort' && isSignedIn();
      }
    }

    match /photos/{photoId} {
      allow read: if resource.data.status == 'approved';
      allow read: if isOwner(resource.data.ownerId);
      allow read: if resource.data.status == 'pending' && isEditor();
    }

    match /reports/{reportId} {
      allow read: if isEditor();
    }

    match /suspensions/{suspensionId} {
      allow read: if isEditor();
    }

    match /blockedTerms/{documentId} {
      allow read: if isEditor();
    }
  }
}
