rules_version = '2';

// Clients write two things: their own watchlist and their own preferences.
// A collection that is not named here is readable and writable by the server only.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getOwnDocument(collection) {
      return get(/databases/$(database)/documents/$(collection)/$(request.auth.uid)).data;
    }

    // False for a token issued before the user signed out of all devices.
    function hasCurrentSession() {
      return request.auth.token.sessionVersion == getOwnDocument('users').sessionVersion;
    }

    function isOwner(userId) {
      return isUser(userId) && hasCurrentSession();
    }

    // Roles are read from a document, not a token claim, so removing one takes effect at once.
    function hasRole(roles) {
      return isSignedIn() && getOwnDocument('staff').roles.hasAny(roles) && hasCurrentSession();
    }

    function isOperations() {
      return hasRole(['operations']);
    }

    function changesOnlyPreferences() {
      let user = request.resource.data;
      return user.diff(resource.data).affectedKeys()
          .hasOnly(['locale', 'biometricEnabled', 'confirmOnTrade', 'notifications', 'inboxReadAt'])
        && user.locale in ['vi', 'en']
        && user.biometricEnabled is bool
        && user.confirmOnTrade is bool
        && user.inboxReadAt is int
        && user.notifications.keys().hasOnly(['orders', 'priceAlerts', 'expiry'])
        && user.notifications.orders is bool
        && user.notifications.priceAlerts is bool
        && user.notifications.expiry is bool;
    }

    function isValidWatchItem(itemId) {
      let item = request.resource.data;
      return item.keys().hasOnly(['userId', 'symbol', 'sortIndex'])
        && item.sortIndex is int
        && itemId == item.userId + '_' + item.symbol
        && exists(/databases/$(database)/documents/contracts/$(item.symbol));
    }

    match /users/{userId} {
      allow read: if isOwner(userId) || isOperations();
      allow update: if isOwner(userId) && changesOnlyPreferences();
    }

    match /watchlist/{itemId} {
      allow read: if isOwner(resource.data.userId);
      allow create, update: if isOwner(request.resource.data.userId) && isValidWatchItem(itemId);
      allow delete: if isOwner(itemId.split('_')[0]);
    }

    match /accounts/{userId} {
      allow read: if isOwner(userId) || isOperations();
    }

    match /staff/{userId} {
      allow read: if isOwner(userId) || hasRole(['admin', 'operations']);
    }

    match /{collection}/{documentId} {
      allow read: if collection in ['contracts', 'quotes', 'candles', 'macro'] && isSignedIn();

      allow read: if collection in [
          'alerts', 'bankLinks', 'fills', 'inbox', 'ledger', 'orders', 'positions', 'transfers'
        ] && (isOwner(resource.data.userId) || isOperations());

      allow read: if collection in ['news', 'calendar']
        && ((isSignedIn() && resource.data.status == 'Published') || hasRole(['analyst']));

      allow read: if collection == 'newsSources' && hasRole(['analyst']);
      allow read: if collection in ['bankTransactions', 'gateway', 'incidents', 'settings'] && isOperations();
      allow read: if collection == 'audit' && hasRole(['admin', 'operations']);
    }

    match /settings/risk {
      allow get: if isSignedIn();
    }
  }
}
