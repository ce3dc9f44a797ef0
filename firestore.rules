rules_version = '2';

// Clients write two things: their own preferences and their own drafts. Everything else is written
// by Cloud Functions. What is not listed here is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // A password reset ends older sign-ins, and rules do not check revocation by themselves.
    function signedInSince(record) {
      return request.auth.token.auth_time >= record.signInsValidFrom;
    }

    function me(orgId) {
      return get(/databases/$(database)/documents/organizations/$(orgId)/members/$(request.auth.uid)).data;
    }

    function isMember(orgId) {
      return request.auth != null && me(orgId).active && signedInSince(me(orgId));
    }

    function holds(orgId, roles) {
      return isMember(orgId) && me(orgId).roles.hasAny(roles);
    }

    // Readable by an ended sign-in too: this is how the app learns that it has ended.
    match /users/{uid} {
      allow get: if isUser(uid);
    }

    match /preferences/{uid} {
      function isOwner() {
        let account = /databases/$(database)/documents/users/$(uid);
        return isUser(uid) && (!exists(account) || signedInSince(get(account).data));
      }

      allow get: if isOwner();
      allow create, update: if isOwner()
        && request.resource.data.keys().hasOnly(['theme', 'mailEnabled', 'activityReadAt'])
        && request.resource.data.get('theme', 'system') in ['system', 'light', 'dark']
        && request.resource.data.get('mailEnabled', true) is bool
        && request.resource.data.get('activityReadAt', request.time) is timestamp;
    }

    match /invites/{code} {
      allow read: if holds(resource.data.orgId, ['admin']);
    }

    match /organizations/{orgId} {
      function oversees() {
        return holds(orgId, ['finance', 'admin']);
      }

      // Mirrors `mayRead` in domain/requests/permissions.ts. `inboxIds` and `deciderIds` grant
      // nothing beyond `participantIds`, but a rule must name the field that a query filters on.
      function canReadRequestData(data) {
        return isMember(orgId) && (
          isUser(data.submitterId)
          || request.auth.uid in data.inboxIds
          || request.auth.uid in data.deciderIds
          || request.auth.uid in data.participantIds
          || (oversees() && data.status in ['pending', 'changes_requested', 'approved', 'paid', 'rejected', 'withdrawn'])
        );
      }

      function mayReadRequest(requestId) {
        return canReadRequestData(get(/databases/$(database)/documents/organizations/$(orgId)/requests/$(requestId)).data);
      }

      allow get: if isMember(orgId);

      match /members/{uid} {
        allow read: if isMember(orgId);
        allow get: if isUser(uid) && signedInSince(resource.data);

        match /activity/{entryId} {
          allow read: if isUser(uid) && isMember(orgId);
        }
      }

      match /workflows/{requestType} {
        allow read: if isMember(orgId);

        match /versions/{version} {
          allow read: if isMember(orgId);
        }
      }

      match /requests/{requestId} {
        function isText(value, maxLength) {
          return value is string && value.size() <= maxLength;
        }

        function isTextOrNull(value, maxLength) {
          return value == null || isText(value, maxLength);
        }

        function isIntOrNull(value) {
          return value == null || value is int;
        }

        function isDayOrNull(value) {
          return value == null || (value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}'));
        }

        // The length limits exceed a submission's, so that overlong input is stored until it is edited.
        function isOwnDraft(data) {
          return data.keys().hasOnly([
              'id', 'orgId', 'submitterId', 'status', 'revision', 'createdAt', 'updatedAt',
              'type', 'title', 'category', 'amountMinor', 'amountText', 'currency',
              'expenseDate', 'neededBy', 'description', 'attachmentIds', 'advanceId', 'merchant',
              'originalAmountMinor', 'originalAmountText', 'originalCurrency', 'taxMinor', 'taxText'
            ])
            && data.id == requestId
            && data.orgId == orgId
            && isUser(data.submitterId)
            && data.status == 'draft'
            && data.revision is int
            && data.createdAt is timestamp
            && data.updatedAt is timestamp
            && data.type in ['reimbursement', 'advance']
            && isText(data.title, 1000)
            && isText(data.category, 128)
            && isIntOrNull(data.amountMinor)
            && isText(data.amountText, 1000)
            && data.currency == get(/databases/$(database)/documents/organizations/$(orgId)).data.currency
            && isDayOrNull(data.expenseDate)
            && isDayOrNull(data.neededBy)
            && isText(data.description, 20000)
            && isTextOrNull(data.advanceId, 128)
            && isTextOrNull(data.merchant, 1000)
            && isIntOrNull(data.originalAmountMinor)
            && isText(data.originalAmountText, 1000)
            && isTextOrNull(data.originalCurrency, 3)
            && isIntOrNull(data.taxMinor)
            && isText(data.taxText, 1000)
            && data.attachmentIds is list
            && data.attachmentIds.size() <= 10
            && data.attachmentIds.join(',').matches('[\\w,-]{0,1000}');
        }

        allow read: if canReadRequestData(resource.data);
        // A device looks before it first saves a draft.
        allow get: if isMember(orgId) && resource == null;
        // The id pattern mirrors `idSchema`, since commands cannot address any other id.
        allow create: if isMember(orgId)
          && requestId.matches('[A-Za-z0-9][\\w-]{0,127}')
          && isOwnDraft(request.resource.data)
          && request.resource.data.revision == 1
          && !exists(/databases/$(database)/documents/organizations/$(orgId)/tombstones/$(requestId));
        allow update: if isMember(orgId)
          && isUser(resource.data.submitterId)
          && resource.data.status == 'draft'
          && isOwnDraft(request.resource.data)
          && request.resource.data.revision == resource.data.revision + 1;

        match /logEvents/{eventId} {
          allow read: if mayReadRequest(requestId);
        }

        match /attachments/{attachmentId} {
          allow read: if (isMember(orgId) && isUser(resource.data.submitterId))
            || (resource.data.sealed == true && mayReadRequest(requestId));
        }
      }

      match /payouts/{requestId} {
        allow get: if mayReadRequest(requestId);
        allow list: if oversees();
      }

      match /totals/{shardId} {
        allow read: if oversees()
          || (isMember(orgId) && resource.data.bucket == 'member-' + request.auth.uid);
      }

      match /adminLog/{entryId} {
        allow read: if oversees();
      }
    }
  }
}
