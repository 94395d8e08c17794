rules_version = '2';

// Clients write only their own profile, markers, entries and photos, and an owner's soft delete.
// Cloud Functions write everything else. The limits match core/src/records/recordLimits.js.
service cloud.firestore {
  match /databases/{database}/documents {
    // An ID token stays valid for up to an hour after its account is deleted.
    function isSignedIn() {
      return request.auth != null
        && !exists(/databases/$(database)/documents/deletedAccounts/$(request.auth.uid));
    }

    function isUser(uid) {
      return isSignedIn() && request.auth.uid == uid;
    }

    function hasAccess(field) {
      return request.auth.uid in field.memberIds && field.deleted == false;
    }

    // A viewer is in memberIds too, but only reads.
    function isMember(field) {
      return hasAccess(field) && !(request.auth.uid in field.get('viewerIds', []));
    }

    // The owner also reads a deleted field, to restore or export it.
    function isReader(field) {
      return hasAccess(field) || request.auth.uid == field.ownerId;
    }

    function getField(fieldId) {
      return get(/databases/$(database)/documents/fields/$(fieldId)).data;
    }

    function isFieldMember(fieldId) {
      return isSignedIn() && isMember(getField(fieldId));
    }

    function isFieldReader(fieldId) {
      return isSignedIn() && isReader(getField(fieldId));
    }

    function getChangedKeys() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isString(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isAbsent(data, key) {
      return data.get(key, null) == null;
    }

    // A request may evaluate 1,000 expressions, and the largest entry comes close. Comparing a value
    // with a number, or matching it, refuses other types without a check of its own.
    function isOptionalString(data, key, maxLength) {
      let value = data.get(key, null);
      return value == null || (value is string && value.size() <= maxLength);
    }

    function isOptionalMatch(data, key, pattern) {
      let value = data.get(key, null);
      return value == null || value.matches(pattern);
    }

    function isOptionalAmount(data, key, maxValue) {
      let value = data.get(key, null);
      return value == null || (value > 0 && value <= maxValue);
    }

    // Server ids start with "weather_" or "import_", so a UUID can never occupy one.
    function isUuid(value) {
      return value.matches('^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$');
    }

    // Last write wins. An equal updatedAt is accepted, which makes a replay idempotent.
    function isLatestVersion() {
      return !getChangedKeys()
          .hasAny(['fieldId', 'jobId', 'source', 'createdBy', 'createdByName', 'createdAt'])
        && request.resource.data.updatedAt >= resource.data.updatedAt;
    }

    // A user's entry has a source in place of createdAt.
    function isOwnVersion(recordId, record, contentKeys) {
      return isUser(record.createdBy)
        && (resource == null || isLatestVersion())
        && record.keys().hasOnly(contentKeys.concat([
          'schemaVersion', 'createdBy', 'createdByName', 'createdAt', 'updatedAt', 'deleted',
          'editLog'
        ]))
        && ('source' in record ? !('createdAt' in record) : record.createdAt is timestamp)
        && isUuid(recordId)
        && record.schemaVersion == 1
        && isString(record.createdByName, 0, 254)
        && record.deleted is bool
        && isOptionalString(record, 'editLog', 4000)
        && record.updatedAt is timestamp
        && record.updatedAt <= request.time + duration.value(1, 'd');
    }

    function isOwnRecord(recordId, record, contentKeys) {
      return isOwnVersion(recordId, record, contentKeys.concat(['fieldId']))
        && record.fieldId.matches('^[A-Za-z0-9_-]{1,128}$')
        && isMember(getField(record.fieldId));
    }

    // A transaction reads a record before it creates it.
    function isUnusedRecordId(recordId) {
      return isSignedIn() && resource == null && isUuid(recordId);
    }

    match /users/{uid} {
      function isValidProfile(profile) {
        return profile.keys().hasOnly(['schemaVersion', 'email', 'displayName', 'locale', 'units'])
          && profile.schemaVersion == 1
          && isOptionalString(profile, 'email', 254)
          && isOptionalString(profile, 'displayName', 254)
          && profile.get('locale', 'en') in ['en', 'hu']
          && profile.get('units', 'metric') in ['metric', 'imperial'];
      }

      allow get: if isUser(uid);
      allow create, update: if isUser(uid) && isValidProfile(request.resource.data);
    }

    // Holds no personal data. A device whose session has ended learns here whether to erase its own.
    match /deletedAccounts/{uid} {
      allow get: if true;
    }

    match /fields/{fieldId} {
      allow read: if isSignedIn() && isReader(resource.data);
      allow update: if isUser(resource.data.ownerId)
        && request.resource.data.deleted == true
        && getChangedKeys().hasOnly(['deleted', 'updatedAt'])
        && request.resource.data.get('updatedAt', request.time) is timestamp;
    }

    match /memberships/{membershipId} {
      function isOwnInvitation(membership) {
        return isSignedIn()
          && request.auth.token.email_verified == true
          && membership.invitedEmail == request.auth.token.email.lower()
          && membership.status == 'invited';
      }

      allow read: if isUser(getField(resource.data.fieldId).ownerId);
      allow get: if resource.data.role == 'owner' && isFieldReader(resource.data.fieldId);
      allow list: if isOwnInvitation(resource.data);
    }

    match /gridCells/{fieldId} {
      allow get: if isFieldReader(fieldId);
      allow list: if isFieldReader(resource.data.fieldId);
    }

    match /weatherCache/{fieldId} {
      allow get: if isFieldReader(fieldId);
      allow list: if isFieldReader(resource.data.fieldId);
    }

    match /imports/{importId} {
      allow read: if isFieldReader(resource.data.fieldId);
    }

    match /sensorDevices/{recordId} {
      allow read: if isFieldReader(resource.data.fieldId);
    }

    // A file can cover other people's fields, so only its uploader reads it.
    match /uploadParts/{partId} {
      allow get: if isUser(resource.data.createdBy);
    }

    match /readings/{chunkId} {
      allow read: if isFieldReader(resource.data.fieldId);
    }

    match /cellValues/{inputHash} {
      allow get: if isFieldReader(resource.data.fieldId);
    }

    match /importBatches/{uploadId} {
      allow read: if isUser(resource.data.createdBy);
    }

    match /zoneMaps/{zoneMapId} {
      function isValidZoneMap(zoneMap) {
        return isOwnRecord(zoneMapId, zoneMap, ['name', 'definition', 'cells'])
          && isString(zoneMap.name, 1, 60)
          && isString(zoneMap.definition, 1, 20000)
          && isString(zoneMap.cells, 1, 400000);
      }

      allow read: if isFieldReader(resource.data.fieldId);
      allow get: if isUnusedRecordId(zoneMapId);
      allow create, update: if isValidZoneMap(request.resource.data);
    }

    match /scoutingRounds/{roundId} {
      function isValidRound(round) {
        return isOwnRecord(roundId, round, ['name', 'itinerary'])
          && isString(round.name, 1, 120)
          && isString(round.itinerary, 1, 10000);
      }

      allow read: if isFieldReader(resource.data.fieldId);
      allow get: if isUnusedRecordId(roundId);
      allow create, update: if isValidRound(request.resource.data);
    }

    // The owner lists all of theirs without a look-up per field.
    match /fieldDigests/{fieldId} {
      allow read: if isUser(resource.data.ownerId);
      allow read: if isFieldReader(resource.data.fieldId);
    }

    match /prescriptions/{prescriptionId} {
      function isRate(rate) {
        return rate is number && rate >= 0;
      }

      // Rules have no loops, so the caller pads the list to nine rates.
      function areRates(rates) {
        return isRate(rates[0]) && isRate(rates[1]) && isRate(rates[2]) && isRate(rates[3])
          && isRate(rates[4]) && isRate(rates[5]) && isRate(rates[6]) && isRate(rates[7])
          && isRate(rates[8]);
      }

      function isValidPrescription(prescription) {
        return isOwnRecord(prescriptionId, prescription, [
            'seasonId', 'product', 'rateUnit', 'rates', 'flatRate', 'zoneMapName', 'zoneDefinition',
            'zoneCells', 'untreatedAreas'
          ])
          && prescription.seasonId.matches('^[A-Za-z0-9_-]{1,128}_[0-9]{4}_[12]$')
          && isString(prescription.product, 1, 100)
          && prescription.rateUnit.matches('^((kg|l|t|seeds)/ha|(lb|gal|seeds)/ac)$')
          && prescription.rates is list && prescription.rates.size() >= 1 && prescription.rates.size() <= 9
          && areRates(prescription.rates.concat([0, 0, 0, 0, 0, 0, 0, 0]))
          && isRate(prescription.get('flatRate', 0))
          && isString(prescription.zoneMapName, 1, 60)
          && isString(prescription.zoneDefinition, 1, 20000)
          && isString(prescription.zoneCells, 1, 400000)
          && isOptionalString(prescription, 'untreatedAreas', 200000);
      }

      allow read: if isFieldReader(resource.data.fieldId);
      allow get: if isUnusedRecordId(prescriptionId);
      allow create, update: if isValidPrescription(request.resource.data);
    }

    // Money is its owner's alone, who edits it through the savePrice function.
    match /priceLists/{listId} {
      allow read: if isUser(resource.data.ownerId);
    }

    match /markers/{markerId} {
      function isValidMarker(marker) {
        return isOwnRecord(markerId, marker, ['kind', 'geometry', 'name', 'note'])
          && marker.kind in ['point', 'polygon']
          && isString(marker.geometry, 1, 50000)
          && isString(marker.name, 1, 40)
          && isOptionalString(marker, 'note', 2000);
      }

      allow read: if isFieldReader(resource.data.fieldId);
      allow get: if isUnusedRecordId(markerId);
      allow create, update: if isValidMarker(request.resource.data);
    }

    match /cleaningSettings/{settingsId} {
      function isValidSettings(settings) {
        return isOwnRecord(settingsId, settings, ['dayKey', 'disabledRules'])
          && settings.dayKey.matches('^[0-9]{4}-[0-9]{2}-[0-9]{2}$')
          && isOptionalMatch(settings, 'disabledRules', '^[A-Za-z,]{0,200}$');
      }

      allow read: if isFieldReader(resource.data.fieldId);
      allow get: if isUnusedRecordId(settingsId);
      allow create, update: if isValidSettings(request.resource.data);
    }

    function isAtMost(value, maxValue) {
      return value >= 0 && value <= maxValue;
    }

    function isPosition(position) {
      return position is list && position.size() == 2
        && math.abs(position[0]) <= 180 && math.abs(position[1]) <= 90;
    }

    function isTreatment(treatment) {
      return treatment is map
        && treatment.keys().hasOnly([
          'product', 'authorisationNumber', 'dose', 'doseUnit', 'areaHa', 'crop', 'eppoCode',
          'growthStage', 'jobType', 'extraProducts', 'target', 'operator', 'waterLPerHa',
          'seedsPerHa', 'preHarvestDays', 'nitrogenPct', 'phosphatePct', 'potashPct', 'densityKgPerL'
        ])
        && isOptionalString(treatment, 'product', 100)
        && isOptionalString(treatment, 'authorisationNumber', 60)
        && isOptionalAmount(treatment, 'dose', 100000)
        && (isAbsent(treatment, 'dose') || !isAbsent(treatment, 'doseUnit'))
        && isOptionalMatch(treatment, 'doseUnit', '^((l|kg|ml|g|t)/ha|(fl oz|pt|gal|oz|lb)/ac)$')
        && isOptionalAmount(treatment, 'areaHa', 5000)
        && isOptionalString(treatment, 'crop', 60)
        && isOptionalMatch(treatment, 'eppoCode', '^[0-9A-Z]{5,6}$')
        && isOptionalMatch(treatment, 'growthStage', '^[0-9]{2}$')
        && treatment.get('jobType', 'spraying').matches('spraying|fertilising|sowing|tillage')
        && isString(treatment.get('extraProducts', ''), 0, 6000)
        && treatment.get('target', '').matches('(?s).{0,100}')
        && treatment.get('operator', '').matches('(?s).{0,100}')
        && isAtMost(treatment.get('waterLPerHa', 0), 10000)
        && isAtMost(treatment.get('seedsPerHa', 0), 100000000)
        && isAtMost(treatment.get('preHarvestDays', 0), 365)
        && treatment.get('preHarvestDays', 0) is int
        && isAtMost(treatment.get('nitrogenPct', 0), 100)
        && isAtMost(treatment.get('phosphatePct', 0), 100)
        && isAtMost(treatment.get('potashPct', 0), 100)
        && isAtMost(treatment.get('densityKgPerL', 0), 3);
    }

    // What an entry and a plan have in common.
    function isActivity(record) {
      return record.occurredAt >= timestamp.date(1970, 1, 1)
        && record.occurredAt <= timestamp.date(2100, 1, 1)
        && isOptionalString(record, 'text', 2000)
        && isOptionalMatch(record, 'cellId', '^[0-9]{1,7}_[0-9]{1,7}$')
        && (isAbsent(record, 'position') || isPosition(record.position))
        && (isAbsent(record, 'markerId') || isUuid(record.markerId))
        && (isAbsent(record, 'treatment') || isTreatment(record.treatment));
    }

    match /plans/{planId} {
      function isValidPlan(plan) {
        return isOwnRecord(planId, plan, [
            'jobId', 'category', 'occurredAt', 'text', 'cellId', 'position', 'markerId',
            'treatment', 'assigneeId'
          ])
          && isUuid(plan.jobId)
          && plan.category in ['treatment', 'other']
          && isOptionalString(plan, 'assigneeId', 128)
          && isActivity(plan);
      }

      allow read: if isFieldReader(resource.data.fieldId);
      allow get: if isUnusedRecordId(planId);
      allow create, update: if isValidPlan(request.resource.data);
    }

    match /mixes/{mixId} {
      function isValidMix(mix) {
        return isOwnVersion(mixId, mix, ['name', 'treatment'])
          && isString(mix.name, 1, 100)
          && isTreatment(mix.treatment);
      }

      allow read: if isUser(resource.data.createdBy);
      allow get: if isUnusedRecordId(mixId);
      allow create, update: if isValidMix(request.resource.data);
    }

    match /weatherHours/{hourId} {
      allow read: if isFieldReader(resource.data.fieldId);
    }

    match /events/{eventId} {
      function isHarvest(harvest) {
        return harvest is map
          && harvest.keys().hasOnly(['massTonnes', 'moisturePct'])
          && !isAbsent(harvest, 'massTonnes')
          && isOptionalAmount(harvest, 'massTonnes', 1000000)
          && isOptionalAmount(harvest, 'moisturePct', 95);
      }

      function isValidEntry(event) {
        return isOwnRecord(eventId, event, [
            'source', 'category', 'occurredAt', 'text', 'photoUrl', 'cellId', 'position',
            'markerId', 'treatment', 'harvest', 'jobId'
          ])
          && event.source == 'user'
          && event.category in ['observation', 'treatment', 'harvest', 'other']
          && (isAbsent(event, 'photoUrl') || event.photoUrl == 'photos/' + eventId)
          && (isAbsent(event, 'jobId') || isUuid(event.jobId))
          && isActivity(event)
          && (isAbsent(event, 'harvest') || isHarvest(event.harvest));
      }

      function leavesNoOrphanPhoto(event) {
        return hasPhoto(event) || !existsAfter(/databases/$(database)/documents/photos/$(eventId));
      }

      allow read: if isFieldReader(resource.data.fieldId);
      allow get: if isUnusedRecordId(eventId);
      allow create: if isValidEntry(request.resource.data);
      allow update: if isValidEntry(request.resource.data)
        && leavesNoOrphanPhoto(request.resource.data);
    }

    function hasPhoto(event) {
      return event.deleted == false && !isAbsent(event, 'photoUrl');
    }

    // A photo is authorised by its event as it will be after the same commit.
    match /photos/{eventId} {
      function getEventAfter() {
        return getAfter(/databases/$(database)/documents/events/$(eventId)).data;
      }

      function isOwnEntry(event) {
        return isUser(event.createdBy) && event.source == 'user' && isFieldMember(event.fieldId);
      }

      function isValidPhoto(photo, event) {
        return photo.keys().hasOnly(['schemaVersion', 'fieldId', 'createdBy', 'contentBase64'])
          && photo.schemaVersion == 1
          && photo.fieldId == event.fieldId
          && photo.createdBy == event.createdBy
          && isString(photo.contentBase64, 1, 900000)
          && hasPhoto(event);
      }

      allow read: if isFieldReader(resource.data.fieldId);
      allow create, update: if isOwnEntry(getEventAfter())
        && isValidPhoto(request.resource.data, getEventAfter());
      allow delete: if isOwnEntry(getEventAfter()) && !hasPhoto(getEventAfter());
    }
  }
}
