rules_version = '2';

// Whatever no rule allows is denied: codes, tokens, rate limits, vectors and media bytes have no rule.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // An ID token outlives its account by up to an hour, so the account's status is checked too.
    function isActiveOwner(userId) {
      return isOwner(userId)
        && get(/databases/$(database)/documents/users/$(userId)).data.status == 'active';
    }

    match /users/{userId} {
      allow get: if isOwner(userId) && resource.data.status == 'active';

      match /{collection}/{documentId} {
        allow read: if collection in ['memes', 'collections', 'importJobs', 'entitlements', 'drafts']
          && isActiveOwner(userId);
      }
    }
  }
}
