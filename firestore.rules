rules_version = '2';

// Everything that is not allowed here is denied. Limits mirror functions/domain/limits.js.
service cloud.firestore {
  match /databases/{database}/documents {
    function getDocument(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function isCaller(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // A revoked token stays valid for an hour, so the account's status is checked on every write.
    function isActive() {
      return request.auth != null && getDocument('users', request.auth.uid).status == 'active';
    }

    function isActiveCaller(userId) {
      return isCaller(userId) && isActive();
    }

    function isVerifier() {
      return isActive() && 'verifier' in getDocument('users', request.auth.uid).roles;
    }

    function isPaidRider(rideId) {
      return request.auth != null
        && exists(/databases/$(database)/documents/rides/$(rideId)/riders/$(request.auth.uid));
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function getChangedKeys() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    // A client that missed the acknowledgement of a create repeats it as an identical write.
    function isResend() {
      return request.resource.data == resource.data;
    }

    function isUuid(id) {
      return id.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    function hasCoordinates(data) {
      return data.lat is number && data.lat >= -90 && data.lat <= 90
        && data.lng is number && data.lng >= -180 && data.lng <= 180
        && !(data.lat == 0 && data.lng == 0);
    }

    match /users/{userId} {
      // Compares dates as YYYYMMDD integers in India Standard Time.
      function isAdult(dob) {
        let today = request.time + duration.value(330, 'm');
        return dob.matches('(19|20)[0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
          && int(dob.replace('-', '')) <= (today.year() - 18) * 10000 + today.month() * 100 + today.day();
      }

      // Only inline images: a remote URL would disclose each viewer's IP address to its host.
      function isThumbnail(photoUrl) {
        return photoUrl == null
          || (photoUrl.size() <= 11000 && photoUrl.matches('data:image/jpeg;base64,[A-Za-z0-9+/=]+'));
      }

      function isNotificationChoices(choices) {
        return hasExactKeys(choices, ['bookings', 'trips', 'network', 'account'])
          && choices.values().hasOnly([true, false]);
      }

      function isPoint(point) {
        return hasExactKeys(point, ['lat', 'lng']) && hasCoordinates(point);
      }

      function isLastSearch(search) {
        return hasExactKeys(search, ['from', 'to', 'genderPref'])
          && isPoint(search.from) && isPoint(search.to)
          && search.genderPref in ['any', 'male', 'female'];
      }

      function isValidUpdate(user, changed) {
        let editableKeys = resource.data.verification in ['pending', 'approved']
          ? ['notifications', 'lastSearch']
          : ['notifications', 'lastSearch', 'name', 'gender', 'dob', 'photoUrl'];
        return changed.hasOnly(editableKeys)
          && (!('name' in changed) || isText(user.name, 60))
          && (!('gender' in changed) || user.gender in ['male', 'female', 'other'])
          && (!('dob' in changed) || isAdult(user.dob))
          && (!('photoUrl' in changed) || isThumbnail(user.photoUrl))
          && (!('notifications' in changed) || isNotificationChoices(user.notifications))
          && (!('lastSearch' in changed) || isLastSearch(user.lastSearch));
      }

      allow read: if isCaller(userId) || isVerifier();
      allow update: if isCaller(userId) && resource.data.status == 'active'
        && isValidUpdate(request.resource.data, getChangedKeys());
    }

    // The id is "<userId>_<slot>"; the three slots enforce the limit of three contacts.
    match /emergencyContacts/{contactId} {
      function isOwnSlot() {
        return isActive()
          && contactId in [request.auth.uid + '_0', request.auth.uid + '_1', request.auth.uid + '_2'];
      }

      function isValidContact(contact) {
        return hasExactKeys(contact, ['userId', 'name', 'phone']) && isCaller(contact.userId)
          && isText(contact.name, 60) && contact.phone.matches('[+]91[6-9][0-9]{9}');
      }

      allow read: if isCaller(resource.data.userId);
      allow create, update: if isOwnSlot() && isValidContact(request.resource.data);
      allow delete: if isOwnSlot();
    }

    // Documents and images are immutable, so a decision applies to exactly what the verifier saw.
    match /verificationImages/{fileKey} {
      // 933,336 characters encode 700,000 bytes.
      function isValidImage(image) {
        return hasExactKeys(image, ['userId', 'base64']) && isUuid(fileKey)
          && image.base64.size() <= 933336 && image.base64.matches('[A-Za-z0-9+/=]+');
      }

      allow read: if isCaller(resource.data.userId) || isVerifier();
      allow create: if isActiveCaller(request.resource.data.userId) && isValidImage(request.resource.data);
      allow update: if isActiveCaller(resource.data.userId) && isResend();
    }

    match /verificationDocs/{docId} {
      function isValidDocument(document) {
        return hasExactKeys(document, ['userId', 'kind', 'fileKey']) && document.fileKey == docId
          && document.kind in ['id_front', 'id_back', 'selfie', 'licence', 'rc']
          && isCaller(getAfter(/databases/$(database)/documents/verificationImages/$(docId)).data.userId);
      }

      allow read: if isCaller(resource.data.userId) || isVerifier();
      allow create: if isActiveCaller(request.resource.data.userId) && isValidDocument(request.resource.data);
      allow update: if isActiveCaller(resource.data.userId) && isResend();
    }

    match /reviews/{reviewId} {
      allow read: if isVerifier();
    }

    match /vehicles/{vehicleId} {
      // Every client write leaves the vehicle unverified and withdraws its review.
      function isValidVehicle(vehicle) {
        return hasExactKeys(vehicle, ['ownerId', 'type', 'model', 'colour', 'plate', 'seats', 'verified', 'review', 'lockedBy'])
          && isCaller(vehicle.ownerId) && isUuid(vehicleId)
          && vehicle.verified == false && vehicle.review == null && vehicle.lockedBy == []
          && vehicle.type in ['bike', 'car'] && isText(vehicle.model, 40) && isText(vehicle.colour, 20)
          && vehicle.plate.matches('[A-Z]{2} [0-9]{2}( [A-Z]{1,3})? [0-9]{4}|[0-9]{2} BH [0-9]{4} [A-Z]{1,2}')
          && vehicle.seats is int && vehicle.seats >= 1 && vehicle.seats <= (vehicle.type == 'bike' ? 1 : 6);
      }

      function isOwnUnlockedVehicle() {
        return isActiveCaller(resource.data.ownerId) && resource.data.lockedBy == [];
      }

      allow read: if isCaller(resource.data.ownerId) || isVerifier();
      allow create: if isActive() && isValidVehicle(request.resource.data);
      allow update: if isOwnUnlockedVehicle() && isValidVehicle(request.resource.data);
      allow delete: if isOwnUnlockedVehicle();
    }

    // No client writes a ride or a booking: that would bypass the service-area check.
    match /rides/{rideId} {
      allow read: if isCaller(resource.data.pilotId) || isPaidRider(rideId);

      match /pings/latest {
        function isValidPing(ping) {
          return hasExactKeys(ping, ['rideId', 'lat', 'lng', 'at']) && ping.rideId == rideId
            && hasCoordinates(ping) && ping.at is timestamp;
        }

        allow get: if isPaidRider(rideId) || isCaller(getDocument('rides', rideId).pilotId);
        allow create, update: if isActiveCaller(getDocument('rides', rideId).pilotId)
          && getDocument('rides', rideId).status == 'in_progress'
          && isValidPing(request.resource.data);
      }
    }

    match /bookings/{bookingId} {
      allow read: if isCaller(resource.data.riderId) || isCaller(resource.data.pilotId);
    }

    match /ratings/{ratingId} {
      allow read: if isCaller(resource.data.fromId);
    }

    match /follows/{followId} {
      function isValidFollow(follow) {
        return hasExactKeys(follow, ['followerId', 'followeeId', 'createdAt'])
          && followId == follow.followerId + '_' + follow.followeeId
          && isUuid(follow.followeeId) && follow.followeeId != follow.followerId
          && follow.createdAt == request.time;
      }

      allow read: if isCaller(resource.data.followerId);
      allow create, update: if isActiveCaller(request.resource.data.followerId)
        && isValidFollow(request.resource.data);
      allow delete: if isActiveCaller(followId.split('_')[0]);
    }

    // Not limited to active accounts or to trips in progress: a queued event can arrive late.
    match /sosEvents/{eventId} {
      function isOwnPaidBooking(booking, rideId) {
        return isCaller(booking.riderId) && booking.rideId == rideId && booking.paidAmount > 0;
      }

      function isTripParty(event) {
        return event.bookingId == null
          ? isCaller(getDocument('rides', event.rideId).pilotId)
          : isOwnPaidBooking(getDocument('bookings', event.bookingId), event.rideId);
      }

      function isValidEvent(event) {
        return hasExactKeys(event, ['userId', 'rideId', 'bookingId', 'lat', 'lng', 'at'])
          && isUuid(eventId) && hasCoordinates(event) && event.at is timestamp;
      }

      allow read: if isCaller(resource.data.userId) || isVerifier();
      allow create: if isCaller(request.resource.data.userId)
        && isValidEvent(request.resource.data) && isTripParty(request.resource.data);
      allow update: if isCaller(resource.data.userId) && isResend();
    }
  }
}
