rules_version = '2';

// Whatever is not allowed here is the server's alone. docs/data-model.md explains each document.
service cloud.firestore {
  match /databases/{database}/documents {

    // Who is asking

    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function isAmong(uids) {
      return request.auth != null && request.auth.uid in uids;
    }

    function isMemberOf(appointment) {
      return isUser(appointment.ownerId) || isAmong(appointment.guestIds);
    }

    function isFriendOf(uid) {
      let me = request.auth.uid;
      let pair = me < uid ? me + '_' + uid : uid + '_' + me;
      return get(/databases/$(database)/documents/friendships/$(pair)).data.state == 'accepted';
    }

    // An ID token outlives its deleted user by up to an hour, and must not bring data back.
    function mayWriteAs(uid) {
      return isUser(uid)
        && request.resource.data.updatedAt == request.time
        && (resource != null || !exists(/databases/$(database)/documents/closedAccounts/$(uid)));
    }

    function writesOnly(fields) {
      return request.resource.data.diff(resource == null ? {} : resource.data)
        .affectedKeys().hasOnly(fields.concat(['updatedAt']));
    }

    // Values. The bounds are those of the schemas in src/domain.

    // A pattern counts an emoji as one character, as the schemas do. `size()` counts two.
    function isText(value, least, most) {
      return value.matches('(?s).{' + string(least) + ',' + string(most) + '}');
    }

    function isWhole(value, least, most) {
      return value is int && value >= least && value <= most;
    }

    function isInstant(value) {
      return value is number && value >= 0 && value < 253402300800000;
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9_-]{1,64}');
    }

    function isDay(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isColor(value) {
      return value.matches('#[0-9A-Fa-f]{6}');
    }

    function isMode(value) {
      return value in ['car', 'transit', 'walk'];
    }

    function isLevel(value) {
      return value in ['L1', 'L2', 'L3', 'L4'];
    }

    // Rules cannot loop, so whoever reads such a map checks its values against the schema.
    function isMapByDay(value) {
      return value is map && value.size() <= 4000
        && value.keys().join(',').matches('([0-9]{4}-[0-9]{2}-[0-9]{2}(,|$))*');
    }

    function isPlace(place) {
      return place.keys().hasOnly(['name', 'nameEn', 'address', 'addressEn', 'lat', 'lng'])
        && isText(place.name, 1, 100) && isText(place.get('nameEn', ''), 0, 100)
        && isText(place.address, 0, 200) && isText(place.get('addressEn', ''), 0, 200)
        && place.lat >= -90 && place.lat <= 90
        && place.lng >= -180 && place.lng <= 180;
    }

    function isWhen(when) {
      return when.keys().hasOnly(['day', 'startMinute', 'durationMinutes', 'zone'])
        && isDay(when.day)
        && isWhole(when.startMinute, 0, 1439)
        && isWhole(when.durationMinutes, 1, 527040)
        && isText(when.zone, 1, 64);
    }

    function isRepeat(repeat) {
      return repeat.keys().hasOnly(['rule', 'weekdays', 'until', 'skipHolidays'])
        && repeat.rule in ['daily', 'weekdays', 'weekly']
        && repeat.weekdays.size() <= 7 && repeat.weekdays.hasOnly([1, 2, 3, 4, 5, 6, 7])
        && (repeat.until == null || isDay(repeat.until))
        && repeat.skipHolidays is bool;
    }

    function isEvent(event) {
      return event.keys().hasOnly(['title', 'place', 'when', 'repeat'])
        && isText(event.title, 1, 60)
        && isPlace(event.place)
        && isWhen(event.when)
        && (event.repeat == null || isRepeat(event.repeat));
    }

    function isNames(names) {
      return names is list && names.size() <= 12000 && names.join(',').matches('[A-Za-z0-9_.,-]*');
    }

    // A late copy of a part's first write must not undo what the server has merged into it.
    function isSplitOf(keys) {
      let before = resource == null ? {} : resource.data.get('split', {});
      let split = request.resource.data.get('split', {});
      return split == before || (!('merged' in before)
        && split.keys().toSet() == keys.toSet() && isNames(split.edited)
        && isNames(split.get('known', [])) && isDay(split.get('day', '2000-01-01')));
    }

    match /profiles/{uid} {
      allow get: if isUser(uid) || isFriendOf(uid);
      allow update: if mayWriteAs(uid) && writesOnly(['displayName'])
        && isText(request.resource.data.displayName, 1, 20)
        && request.resource.data.displayName.trim() != '';

      match /private/{name} {
        allow read: if isUser(uid);
      }

      match /private/settings {
        function isLevelMinutes(minutes) {
          return minutes.size() == 4
            && isWhole(minutes.L1, 0, 240) && isWhole(minutes.L2, 0, 240)
            && isWhole(minutes.L3, 0, 240) && isWhole(minutes.L4, 0, 240);
        }

        function isSettings(settings) {
          return (settings.get('home', null) == null || isPlace(settings.home))
            && isMode(settings.get('defaultMode', 'car'))
            && isLevel(settings.get('defaultLevel', 'L1'))
            && (!('levelMinutes' in settings) || isLevelMinutes(settings.levelMinutes))
            && isWhole(settings.get('arriveEarlyMinutes', 0), 0, 60)
            && settings.get('alreadyOut', false) is bool
            && settings.get('nightReminder', false) is bool
            && settings.get('remindAgain', false) is bool
            && settings.get('autoStatus', false) is bool
            && isColor(settings.get('themeColor', '#000000'))
            && settings.get('appearance', 'system') in ['system', 'light', 'dark']
            && settings.get('language', 'system') in ['system', 'ko', 'en'];
        }

        allow create, update: if mayWriteAs(uid) && isSettings(request.resource.data)
          && writesOnly(['home', 'defaultMode', 'defaultLevel', 'levelMinutes',
            'arriveEarlyMinutes', 'alreadyOut', 'nightReminder', 'remindAgain', 'autoStatus',
            'themeColor', 'appearance', 'language']);
      }

      match /private/push {
        function isToken(token) {
          return token == null || (token is string && isWhole(token.size(), 1, 4096));
        }

        allow create, update: if mayWriteAs(uid) && writesOnly(['token'])
          && isToken(request.resource.data.token);
      }

      match /plans/{appointmentId} {
        function isTypedTravel(typed) {
          return typed == null
            || (typed.size() == 2 && isWhole(typed.minutes, 0, 720) && isText(typed.path, 0, 200));
        }

        function isThings(things) {
          return things is list && things.size() <= 20 && isText(things.join(''), 0, 600);
        }

        function isChoices(choices) {
          return choices.keys().hasOnly(['mode', 'level', 'prepMinutes', 'color', 'typedTravel',
              'startFrom', 'alreadyOut', 'bring', 'lastTrainAlert'])
            && isMode(choices.get('mode', 'car'))
            && isLevel(choices.get('level', 'L1'))
            && (choices.get('prepMinutes', null) == null || isWhole(choices.prepMinutes, 0, 240))
            && isColor(choices.get('color', '#000000'))
            && isTypedTravel(choices.get('typedTravel', null))
            && choices.get('startFrom', null) in [null, 'home', 'previous']
            && choices.get('alreadyOut', false) is bool
            && isThings(choices.get('bring', []))
            && choices.get('lastTrainAlert', false) is bool;
        }

        allow read: if isUser(uid);
        allow create, update: if mayWriteAs(uid) && isId(appointmentId)
          && writesOnly(['choices', 'dayChoices', 'split']) && isSplitOf(['edited'])
          && isChoices(request.resource.data.get('choices', {}))
          && isMapByDay(request.resource.data.get('dayChoices', {}));
      }

      match /notices/{id} {
        allow read: if isUser(uid);
      }
    }

    match /friendships/{pair} {
      allow read: if isAmong(resource.data.memberIds);
    }

    match /appointments/{id} {
      function isContentFree(after) {
        return after.deleted == true
          && !after.keys().hasAny(['event', 'exceptions', 'skipped', 'splitFrom']);
      }

      // Neither a deleted appointment nor a deleted occurrence comes back.
      function isLiving(before, after) {
        let skipped = after.get('skipped', {});
        return after.deleted == false && before.get('deleted', false) == false
          && isEvent(after.event)
          && isMapByDay(after.get('exceptions', {}))
          && isMapByDay(skipped) && skipped.values().hasOnly([true])
          && skipped.keys().hasAll(before.get('skipped', {}).keys())
          && (after.get('splitFrom', null) == null || isId(after.splitFrom))
          && isSplitOf(['day', 'edited', 'known']);
      }

      function isOwnersWrite(before, after) {
        return mayWriteAs(after.ownerId) && before.get('ownerId', after.ownerId) == after.ownerId
          && writesOnly(['ownerId', 'deleted', 'event', 'exceptions', 'skipped', 'splitFrom',
            'split'])
          && (isContentFree(after) || isLiving(before, after));
      }

      allow read: if isMemberOf(resource.data);
      allow create: if isId(id) && isOwnersWrite({}, request.resource.data);
      allow update: if isOwnersWrite(resource.data, request.resource.data);

      match /participants/{uid} {
        function isStatus(after) {
          return after.status in ['idle', 'preparing', 'moving', 'arrived']
            && isInstant(after.statusAt)
            && (after.day == null || isDay(after.day))
            && (after.start == null || isInstant(after.start))
            && (after.eta == null || isInstant(after.eta));
        }

        function isMembersWrite(before, after) {
          return before.invite in ['pending', 'accepted']
            && writesOnly(['invite', 'status', 'statusAt', 'day', 'start', 'eta'])
            && isStatus(after)
            && (after.invite == before.invite
              || (before.role == 'guest' && after.invite in ['accepted', 'declined']));
        }

        allow get: if isUser(uid);
        allow read: if isMemberOf(get(/databases/$(database)/documents/appointments/$(id)).data);
        // A write that changes nothing is a queue repeating a decline.
        allow update: if mayWriteAs(uid)
          && (isMembersWrite(resource.data, request.resource.data)
            || (resource.data.invite == 'declined' && writesOnly([])));
      }
    }

    // A user's own place in every appointment, which is how a phone learns that it was removed.
    match /{appointment=**}/participants/{uid} {
      allow list: if isUser(resource.data.profileId);
    }
  }
}
