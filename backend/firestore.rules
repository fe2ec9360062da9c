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

    // The draft functions mirror core/src/models/draft.ts. Reading a missing field, or comparing a value
    // of the wrong type, is an error that denies the write, so a field count excludes unknown fields.
    function isColor(value) {
      return value.matches('#[0-9A-Fa-f]{6}');
    }

    function isFraction(value) {
      return value >= 0 && value <= 1;
    }

    function isLayer(layer) {
      return layer.size() == 10
        && layer.text is string && layer.text.size() <= 500
        && layer.font.matches('anton|oswald|clean|slab|script|mono')
        && isColor(layer.fill)
        && (layer.stroke == null || isColor(layer.stroke))
        && layer.size >= 12 && layer.size <= 120
        && layer.isSizeFixed is bool
        && isFraction(layer.x) && isFraction(layer.y) && isFraction(layer.w) && isFraction(layer.h);
    }

    // Rules have no loops.
    function isLayerList(layers) {
      let count = layers.size();
      return layers is list && count <= 6
        && (count < 1 || isLayer(layers[0]))
        && (count < 2 || isLayer(layers[1]))
        && (count < 3 || isLayer(layers[2]))
        && (count < 4 || isLayer(layers[3]))
        && (count < 5 || isLayer(layers[4]))
        && (count < 6 || isLayer(layers[5]));
    }

    function isDraft(draft, draftId) {
      return draft.size() == 6
        && draft.formatVersion == 1
        && draft.id == draftId && draftId.matches('[0-9A-Fa-f-]{36}')
        && draft.baseKind in ['meme', 'template']
        && draft.baseId.matches('[A-Za-z0-9_-]{1,128}')
        && draft.updatedAt is int
        && isLayerList(draft.layers);
    }

    match /users/{userId} {
      allow get: if isOwner(userId) && resource.data.status == 'active';

      match /{collection}/{documentId} {
        allow read: if collection in ['memes', 'collections', 'importJobs', 'entitlements', 'drafts']
          && isActiveOwner(userId);
      }

      match /drafts/{draftId} {
        allow create, update: if isActiveOwner(userId) && isDraft(request.resource.data, draftId);
        allow delete: if isActiveOwner(userId);
      }
    }
  }
}
