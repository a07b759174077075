rules_version = '2';

// Everything that is not allowed here is denied: every delete, and every write to a collection that
// only the functions write. Role lists mirror PERMISSIONS in packages/domain.
service cloud.firestore {
  match /databases/{database}/documents {

    // ---- Caller

    function getPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    // The token must agree with the live users document, so a role change or deactivation applies at once.
    function hasRole(roles) {
      return request.auth != null
        && request.auth.token.get('role', '') in roles
        && matchesToken(get(getPath('users', request.auth.uid)).data);
    }

    function matchesToken(user) {
      return user.active == true
        && user.role == request.auth.token.role
        && user.companyId == request.auth.token.companyId;
    }

    function isMember() {
      return hasRole(['manager', 'dispatcher', 'checker', 'fleet']);
    }

    function isOwnCompany() {
      return resource.data.companyId == request.auth.token.companyId;
    }

    // A transaction reads an id before it creates the document, so a missing document is readable.
    function canRead(roles) {
      return hasRole(roles) && (resource == null || isOwnCompany());
    }

    // ---- Writes

    function isStamped() {
      return request.resource.data.updatedAt == request.time
        && request.resource.data.updatedBy == request.auth.uid;
    }

    function canCreate(roles, id, fields) {
      let data = request.resource.data;
      return hasRole(roles)
        && isStamped()
        && data.id == id
        && data.companyId == request.auth.token.companyId
        && isInstant(data.createdAt)
        && data.keys().toSet() == fields.concat(['id', 'companyId', 'createdAt', 'updatedAt', 'updatedBy']).toSet();
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function changesOnly(fields) {
      return getChangedFields().hasOnly(fields.concat(['updatedAt', 'updatedBy']));
    }

    function canUpdate(roles, fields) {
      return hasRole(roles)
        && isOwnCompany()
        && !('deletedAt' in resource.data)
        && isStamped()
        && changesOnly(fields);
    }

    // ---- Values. These mirror LIMITS and the schemas in packages/domain.

    function isText(value) { return value is string && value.size() <= 200; }
    function isName(value) { return isText(value) && value != ''; }
    function isNote(value) { return value is string && value.size() <= 2000; }
    function isRequiredNote(value) { return isNote(value) && value != ''; }
    function isQuantity(value) { return value >= 0 && value <= 100000000; }
    function isCount(value) { return value is int && isQuantity(value); }
    function isDayCount(value) { return value is int && value >= 0 && value <= 3650; }
    function isCents(value) { return value is int && value >= 0 && value <= 100000000000; }
    function isTaxId(value) { return value.matches('[0-9]{11}|[A-Z0-9]{12}[0-9]{2}'); }

    // The alternatives are days 1 to 28, days 29 and 30, day 31, and 29 February of a leap year.
    function isDate(value) {
      return value.matches('[0-9]{4}-((0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)|([0-9]{2}(0[48]|[2468][048]|[13579][26])|([02468][048]|[13579][26])00)-02-29');
    }

    function isInstant(value) {
      return value.matches('.{10}T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]([.][0-9]{1,9})?Z') && isDate(value[0:10]);
    }

    // Rules cannot loop, so the items are checked as one string. Only a list of strings without spaces
    // survives the round trip through `join` and `split`.
    function isListOf(value, maxSize, itemPattern) {
      return value == [] || (value.size() <= maxSize
        && value.join(' ').split(' ') == value
        && (value.join(' ') + ' ').matches('(' + itemPattern + ' )*'));
    }

    function isAddress(value) {
      return value.size() == 7 && isText(value.street) && isText(value.number) && isText(value.district)
        && value.postalCode.matches('([0-9]{8})?') && isText(value.cityCode) && isText(value.cityName)
        && isText(value.state);
    }

    function isOptionalPixKey(value) {
      return value == null
        || (value.size() == 2 && value.kind in ['cpf', 'cnpj', 'phone', 'email', 'random'] && isName(value.value));
    }

    // Rules have no time zones, so dates are compared as YYYYMMDD numbers at a fixed offset from UTC.
    function toDateNumber(date) { return int(date.replace('-', '')); }

    function getTodayNumber(utcOffsetHours) {
      let now = request.time + duration.value(utcOffsetHours, 'h');
      return now.year() * 10000 + now.month() * 100 + now.day();
    }

    // UTC-2 is the first zone in Brazil to change date.
    function isNotInFuture(date) { return toDateNumber(date) <= getTodayNumber(-2); }

    function isUnchanged(field) {
      return resource != null && resource.data[field] == request.resource.data[field];
    }

    function isLiveRecord(record) {
      return record.companyId == request.auth.token.companyId && !('deletedAt' in record);
    }

    // Whether `field` is null, unchanged, or the id of one of the company's records in `collection`.
    function refersTo(field, collection) {
      let id = request.resource.data[field];
      return id == null
        || (resource != null && resource.data[field] == id)
        || isLiveRecord(getAfter(getPath(collection, id)).data);
    }

    // Whether the same transaction advances the counter of `collection` to the record's number.
    function takesNextNumber(collection) {
      let counterPath = getPath('counters', request.auth.token.companyId + '_' + collection);
      let number = request.resource.data.number;
      return getAfter(counterPath).data.lastNumber == number
        && (exists(counterPath) ? get(counterPath).data.lastNumber : 0) == number - 1;
    }

    function isLiveTaxDocument(summary) {
      return summary != null && summary.status in ['pending', 'authorized'];
    }

    // ---- Company and team

    match /companies/{id} {
      allow read: if canRead(['manager', 'dispatcher', 'checker', 'fleet']);
      allow update: if canUpdate(['manager'], ['name', 'taxId', 'city', 'phone', 'email', 'timeZone',
          'paymentTermsDays', 'quoteValidityDays', 'requireCiot', 'pixKey'])
        && isValidCompany(request.resource.data);

      function isValidCompany(data) {
        return isName(data.name) && isTaxId(data.taxId) && isText(data.city) && isText(data.phone)
          && isText(data.email) && isDayCount(data.paymentTermsDays) && isDayCount(data.quoteValidityDays)
          && data.timeZone in ['America/Sao_Paulo', 'America/Manaus', 'America/Rio_Branco', 'America/Noronha']
          && data.requireCiot is bool && isOptionalPixKey(data.pixKey);
      }
    }

    function hasValidRates(data) {
      return isQuantity(data.ratePerKm) && isQuantity(data.ratePerTon) && isCents(data.feesCents)
        && data.adValoremPct >= 0 && data.adValoremPct <= 100;
    }

    match /companyRates/{id} {
      allow read: if canRead(['manager']);
      allow update: if canUpdate(['manager'], ['ratePerKm', 'ratePerTon', 'adValoremPct', 'feesCents'])
        && hasValidRates(request.resource.data);
    }

    match /users/{id} {
      // Readable with any token, so that the app learns of a role change or deactivation.
      allow get: if request.auth != null && request.auth.uid == id;
      allow read: if canRead(['manager']);
      allow update: if canUpdate(['manager', 'dispatcher', 'checker', 'fleet'], ['name'])
        && request.auth.uid == id
        && isName(request.resource.data.name);
    }

    match /deletionRequests/{id} {
      allow get: if isMember() && request.auth.uid == id && (resource == null || isOwnCompany());
      allow read: if canRead(['manager']);
    }

    match /invitations/{id} { allow read: if canRead(['manager']); }
    match /auditEvents/{id} { allow read: if canRead(['manager']); }

    match /counters/{id} {
      allow read: if canRead(['manager', 'dispatcher']);
      allow create: if canCreate(getCounterRoles(), id, ['lastNumber']) && request.resource.data.lastNumber == 1;
      allow update: if canUpdate(getCounterRoles(), ['lastNumber'])
        && request.resource.data.lastNumber == resource.data.lastNumber + 1;

      function getCounterRoles() {
        let prefix = request.auth.token.companyId + '_';
        return id == prefix + 'trips' ? ['manager', 'dispatcher']
          : id in [prefix + 'quotes', prefix + 'loads'] ? ['manager'] : [];
      }
    }

    // ---- Customers and quotes

    match /customers/{id} {
      allow read: if canRead(['manager', 'dispatcher']);
      allow create: if canCreate(['manager'], id, getCustomerFields()) && isValidCustomer(request.resource.data);
      allow update: if canUpdate(['manager'], getCustomerFields()) && isValidCustomer(request.resource.data);

      function getCustomerFields() {
        return ['name', 'taxId', 'city', 'phone', 'email', 'stateRegistration', 'address', 'paymentTermsDays',
          'archived'];
      }

      function isValidCustomer(data) {
        return isName(data.name) && isTaxId(data.taxId) && isName(data.city) && isText(data.phone)
          && isText(data.email) && isText(data.stateRegistration)
          && (data.address == null || isAddress(data.address))
          && (data.paymentTermsDays == null || isDayCount(data.paymentTermsDays)) && data.archived is bool;
      }
    }

    match /quotes/{id} {
      allow read: if canRead(['manager']);
      allow create: if canCreate(['manager'], id, getQuoteFields().concat(['number', 'quoteDate', 'loadId']))
        && request.resource.data.status in ['draft', 'sent']
        && request.resource.data.loadId == null
        && isDate(request.resource.data.quoteDate)
        && takesNextNumber('quotes')
        && isValidQuote(request.resource.data);
      allow update: if canUpdate(['manager'], getQuoteFields().concat(['loadId']))
        && (request.resource.data.status == 'accepted' ? isAcceptance() : isQuoteEdit());

      function getQuoteFields() {
        return ['status', 'customerId', 'customerName', 'origin', 'destination', 'distanceKm', 'weightKg',
          'cargoValueCents', 'tollsCents', 'ratePerKm', 'ratePerTon', 'adValoremPct', 'feesCents', 'totalCents',
          'validUntil'];
      }

      function isValidQuote(data) {
        return data.customerId != null && refersTo('customerId', 'customers') && isName(data.customerName)
          && isName(data.origin) && isName(data.destination) && isQuantity(data.distanceKm)
          && isQuantity(data.weightKg) && isCents(data.cargoValueCents) && isCents(data.tollsCents)
          && hasValidRates(data) && isCents(data.totalCents) && isDate(data.validUntil);
      }

      function isQuoteEdit() {
        return resource.data.status in ['draft', 'sent', 'expired']
          && request.resource.data.status in ['draft', 'sent', 'rejected']
          && request.resource.data.loadId == null
          && isValidQuote(request.resource.data);
      }

      // UTC-5 is the last zone in Brazil to change date.
      function isAcceptance() {
        return resource.data.status in ['draft', 'sent']
          && changesOnly(['status', 'loadId'])
          && toDateNumber(resource.data.validUntil) >= getTodayNumber(-5)
          && getAfter(getPath('loads', request.resource.data.loadId)).data.quoteId == id;
      }
    }

    // ---- Loads and tax documents

    match /loads/{id} {
      allow read: if canRead(['manager', 'dispatcher', 'checker']);
      allow create: if canCreate(['manager'], id,
          getLoadFields().concat(['number', 'quoteId', 'trip', 'taxDocument', 'check']))
        && request.resource.data.trip == null
        && request.resource.data.taxDocument == null
        && request.resource.data.check == null
        && (request.resource.data.quoteId == null
          || getAfter(getPath('quotes', request.resource.data.quoteId)).data.loadId == id)
        && takesNextNumber('loads')
        && isValidLoad(request.resource.data);
      // A load with a trip, a check or a live tax document is edited through a callable.
      allow update: if canUpdate(['manager'], getLoadFields())
        && resource.data.status in ['draft', 'ready', 'awaitingCheck']
        && resource.data.trip == null
        && resource.data.check == null
        && !isLiveTaxDocument(resource.data.taxDocument)
        && isValidLoad(request.resource.data);

      function getLoadFields() {
        return ['status', 'customerId', 'customerName', 'description', 'origin', 'destination', 'volumeCount',
          'weightKg', 'cargoValueCents', 'invoiceKeys', 'sender', 'recipient', 'productCode'];
      }

      function isValidLoad(data) {
        return data.status in ['draft', 'ready', 'awaitingCheck']
          && (data.status == 'draft' || (data.customerId != null && data.volumeCount > 0 && data.weightKg > 0))
          && refersTo('customerId', 'customers') && isText(data.customerName) && isText(data.description)
          && isText(data.origin) && isText(data.destination) && isText(data.productCode)
          && (data.volumeCount == null || isCount(data.volumeCount))
          && (data.weightKg == null || isQuantity(data.weightKg))
          && (data.cargoValueCents == null || isCents(data.cargoValueCents))
          && (isUnchanged('invoiceKeys') || isListOf(data.invoiceKeys, 2000, '[^ ]{1,200}'))
          && isOptionalParty(data.sender) && isOptionalParty(data.recipient);
      }

      function isOptionalParty(value) {
        return value == null || (value.size() == 4 && isText(value.name) && isText(value.taxId)
          && isText(value.stateRegistration) && isAddress(value.address));
      }
    }

    match /loadCharges/{id} {
      allow read: if canRead(['manager']);
      allow create: if canCreate(['manager'], id, ['amountCents', 'receivableId']) && isEditableCharge();
      allow update: if canUpdate(['manager'], ['amountCents']) && isEditableCharge();

      function isEditableCharge() {
        let load = getAfter(getPath('loads', id)).data;
        return isLiveRecord(load)
          && !isLiveTaxDocument(load.taxDocument)
          && request.resource.data.receivableId == null
          && isCents(request.resource.data.amountCents);
      }
    }

    match /taxDocuments/{id} { allow read: if canRead(['manager', 'dispatcher']); }
    match /taxDocumentContents/{id} { allow read: if canRead(['manager']); }
    match /fiscalSettings/{id} { allow read: if canRead(['manager']); }

    // ---- Trips

    match /trips/{id} {
      allow read: if canRead(['manager', 'dispatcher']);
      allow create: if canCreate(['manager', 'dispatcher'], id,
          getTripFields().concat(['number']).concat(getInitialTripState().keys()))
        && request.resource.data.diff(getInitialTripState()).changedKeys().size() == 0
        && takesNextNumber('trips')
        && isValidTrip(request.resource.data);
      // An edit that voids the CIOT, or changes the plate that the trip's loads show, goes through a callable.
      allow update: if canUpdate(['manager', 'dispatcher'], getTripFields())
        && resource.data.status == 'planned'
        && !isLiveTaxDocument(resource.data.manifest)
        && (resource.data.ciotCode == null
          || !getChangedFields().hasAny(['vehicleId', 'aggregateId', 'agreedFreightCents']))
        && (resource.data.loadIds.size() == 0 || !getChangedFields().hasAny(['vehicleId']))
        && isValidTrip(request.resource.data);

      function getTripFields() {
        return ['plannedDate', 'vehicleId', 'vehiclePlate', 'trailerIds', 'driverId', 'driverName', 'aggregateId',
          'aggregateName', 'agreedFreightCents', 'advanceCents', 'stops', 'crossedStates'];
      }

      function getInitialTripState() {
        return {
          'status': 'planned', 'loadIds': [], 'ciotCode': null, 'ciotSource': null, 'manifest': null,
          'startedAt': null, 'startedDate': null, 'deliveredAt': null, 'deliveredDate': null, 'closedAt': null,
          'cancellationReason': '', 'startOdometerKm': null, 'endOdometerKm': null, 'advanceEntryId': null,
          'settledAt': null, 'settlement': null
        };
      }

      // Checking 100 stops would exceed the limit of 1,000 expressions, so readers drop a malformed one.
      function isValidTrip(data) {
        return isDate(data.plannedDate) && refersTo('vehicleId', 'vehicles') && refersTo('driverId', 'drivers')
          && refersTo('aggregateId', 'aggregates') && isText(data.vehiclePlate) && isText(data.driverName)
          && isText(data.aggregateName) && isCents(data.agreedFreightCents) && isCents(data.advanceCents)
          && data.advanceCents <= data.agreedFreightCents
          && data.stops is list && data.stops.size() <= 100
          && isListOf(data.trailerIds, 3, '[A-Za-z0-9_-]{1,128}')
          && isListOf(data.crossedStates, 25, '[A-Z]{2}');
      }
    }

    function isValidPerson(data) {
      return isName(data.name) && isTaxId(data.taxId) && isText(data.phone) && data.archived is bool;
    }

    match /aggregates/{id} {
      allow read: if canRead(['manager', 'dispatcher']);
      allow create: if canCreate(['manager'], id, getAggregateFields()) && isValidAggregate(request.resource.data);
      allow update: if canUpdate(['manager'], getAggregateFields()) && isValidAggregate(request.resource.data);

      function getAggregateFields() { return ['name', 'taxId', 'rntrc', 'phone', 'vehicleId', 'archived']; }

      function isValidAggregate(data) {
        return isValidPerson(data) && data.rntrc.matches('([0-9]{8})?') && refersTo('vehicleId', 'vehicles');
      }
    }

    match /aggregateBankAccounts/{id} {
      allow read: if canRead(['manager']);
      allow create: if canCreate(['manager'], id, ['bankInfo', 'pixKey']) && isValidAccount(request.resource.data);
      allow update: if canUpdate(['manager'], ['bankInfo', 'pixKey']) && isValidAccount(request.resource.data);

      function isValidAccount(data) {
        return isText(data.bankInfo) && isOptionalPixKey(data.pixKey)
          && isLiveRecord(getAfter(getPath('aggregates', id)).data);
      }
    }

    match /drivers/{id} {
      allow read: if canRead(['manager', 'dispatcher']);
      allow create: if canCreate(['manager'], id, ['name', 'taxId', 'phone', 'archived'])
        && isValidPerson(request.resource.data);
      allow update: if canUpdate(['manager'], ['name', 'taxId', 'phone', 'archived'])
        && isValidPerson(request.resource.data);
    }

    // ---- Conferences and photos, which their authors submit through callables

    match /conferences/{id} { allow read: if canRead(['manager', 'dispatcher', 'checker']); }

    match /photos/{id} {
      allow read: if canRead(['manager']);
      allow get: if canRead(resource.data.parentCollection == 'conferences' ? ['dispatcher', 'checker'] : ['fleet']);
    }

    // ---- Finance

    match /financeEntries/{id} {
      allow read: if canRead(['manager']);
      allow create: if canCreate(['manager'], id,
          getEntryFields().concat(['kind']).concat(getInitialEntryState().keys()))
        && request.resource.data.diff(getInitialEntryState()).changedKeys().size() == 0
        && request.resource.data.kind in ['payable', 'receivable']
        && request.resource.data.amountCents > 0
        && isWithinInstalmentLimit()
        && isValidEntry(request.resource.data);
      allow update: if canUpdate(['manager'], getEntryFields().concat(['status', 'paidCents', 'lastPaymentId',
          'lastPaymentDate', 'writtenOffCents', 'writeOffReason', 'reminderAt']))
        && resource.data.status != 'cancelled'
        && isValidEntryUpdate(resource.data, request.resource.data);

      function getEntryFields() {
        return ['partyName', 'customerId', 'aggregateId', 'description', 'category', 'amountCents', 'dueDate',
          'loadId', 'tripId', 'vehicleId', 'reference'];
      }

      function getInitialEntryState() {
        return {
          'status': 'open', 'source': 'manual', 'paidCents': 0, 'writtenOffCents': 0, 'writeOffReason': '',
          'serviceRecordId': null, 'lastPaymentId': null, 'lastPaymentDate': null, 'reminderAt': null
        };
      }

      // Instalment n, from the second on, has the id `<the first one's UUID>-<n>`.
      function isWithinInstalmentLimit() {
        return !id.matches('.{36}-[0-9]+') || int(id[37:id.size()]) <= 60;
      }

      function isValidEntry(data) {
        return isName(data.partyName) && isText(data.description)
          && data.category in ['freight', 'aggregate', 'fuel', 'maintenance', 'tolls', 'payroll', 'taxes',
            'insurance', 'rent', 'other']
          && isCents(data.amountCents) && isDate(data.dueDate) && isText(data.reference)
          && refersTo('customerId', 'customers') && refersTo('aggregateId', 'aggregates')
          && refersTo('loadId', 'loads') && refersTo('tripId', 'trips') && refersTo('vehicleId', 'vehicles');
      }

      function isValidEntryUpdate(before, after) {
        return after.status == 'cancelled' ? isCancellation(before)
          : after.status == getPaymentStatus(after) && (
            after.lastPaymentId != before.lastPaymentId ? isPayment(before, after)
            : after.writtenOffCents != before.writtenOffCents ? isWriteOff(before, after)
            : isEntryEdit(before, after));
      }

      function getPaymentStatus(data) {
        return data.paidCents >= data.amountCents ? 'paid' : data.paidCents > 0 ? 'partial' : 'open';
      }

      // Cancelling an automatic entry also changes its source, so that goes through a callable.
      function isCancellation(before) {
        return changesOnly(['status']) && before.paidCents == 0 && before.source == 'manual';
      }

      function isPayment(before, after) {
        let paymentPath = getPath('payments', after.lastPaymentId);
        let payment = getAfter(paymentPath).data;
        return changesOnly(['status', 'paidCents', 'lastPaymentId', 'lastPaymentDate'])
          && !exists(paymentPath)
          && payment.entryId == id
          && after.paidCents == before.paidCents + payment.amountCents
          && after.lastPaymentDate == payment.paymentDate
          && isCents(after.paidCents);
      }

      function isWriteOff(before, after) {
        return changesOnly(['status', 'amountCents', 'writtenOffCents', 'writeOffReason'])
          && before.amountCents > before.paidCents
          && after.amountCents == before.paidCents
          && after.writtenOffCents == before.writtenOffCents + before.amountCents - before.paidCents
          && isRequiredNote(after.writeOffReason);
      }

      // The source of an automatic entry decides its amount, party and links.
      function isEntryEdit(before, after) {
        return changesOnly(before.source == 'manual'
            ? getEntryFields().concat(['status', 'reminderAt'])
            : ['description', 'dueDate', 'category', 'reminderAt'])
          && (after.amountCents == before.amountCents || (after.amountCents > 0 && after.amountCents >= after.paidCents))
          && (after.reminderAt == null || isInstant(after.reminderAt))
          && isValidEntry(after);
      }
    }

    match /payments/{id} {
      allow read: if canRead(['manager']);
      allow create: if canCreate(['manager'], id,
          ['entryId', 'kind', 'amountCents', 'paymentDate', 'note', 'reversedPaymentId', 'transferId'])
        && isValidPayment(request.resource.data);

      function isValidPayment(data) {
        let entry = getAfter(getPath('financeEntries', data.entryId)).data;
        return isLiveRecord(entry) && entry.lastPaymentId == id && entry.kind == data.kind
          && data.amountCents is int && isDate(data.paymentDate) && isNote(data.note)
          && isNotInFuture(data.paymentDate)
          && (data.transferId == null || isName(data.transferId))
          && (data.reversedPaymentId == null ? data.amountCents > 0 : isReversal(data));
      }

      function isReversal(data) {
        let reversed = get(getPath('payments', data.reversedPaymentId)).data;
        return id == data.reversedPaymentId + '-reversal'
          && reversed.entryId == data.entryId
          && reversed.amountCents > 0
          && data.amountCents == -reversed.amountCents
          && data.paymentDate == reversed.paymentDate;
      }
    }

    match /collectionNotes/{id} {
      allow read: if canRead(['manager']);
      allow create: if canCreate(['manager'], id, ['entryId', 'customerId', 'text'])
        && isRequiredNote(request.resource.data.text)
        && refersTo('entryId', 'financeEntries')
        && refersTo('customerId', 'customers');
    }

    // ---- Fleet

    match /vehicles/{id} {
      allow read: if canRead(['manager', 'dispatcher', 'fleet']);
      allow create: if canCreate(['manager', 'fleet'], id, getVehicleFields()) && isValidVehicle(request.resource.data);
      allow update: if canUpdate(['manager', 'fleet'], getVehicleFields())
        && (request.resource.data.odometerKm >= resource.data.odometerKm || request.auth.token.role == 'manager')
        && isValidVehicle(request.resource.data);

      function getVehicleFields() {
        return ['plate', 'plateKey', 'model', 'owned', 'kind', 'bodyType', 'capacityKg', 'tareKg', 'axleCount',
          'licenseState', 'odometerKm', 'odometerReadings', 'archived'];
      }

      function toMercosulPlate(plate) {
        return plate[4].matches('[0-9]') ? plate[0:4] + 'ABCDEFGHIJ'[int(plate[4])] + plate[5:7] : plate;
      }

      function isValidVehicle(data) {
        return data.plate.matches('[A-Z]{3}[0-9][A-Z0-9][0-9]{2}')
          && data.plateKey == toMercosulPlate(data.plate)
          && getAfter(getPath('plateReservations', data.companyId + '_' + data.plateKey)).data.vehicleId == id
          && isName(data.model) && data.owned is bool
          && data.kind in ['truck', 'lightTruck', 'tractor', 'van', 'utility', 'trailer']
          && data.bodyType in ['none', 'open', 'closed', 'bulk', 'container', 'curtain']
          && (data.capacityKg == null || isQuantity(data.capacityKg))
          && (data.tareKg == null || isQuantity(data.tareKg))
          && (data.axleCount == null || (data.axleCount is int && data.axleCount >= 1 && data.axleCount <= 12))
          && isText(data.licenseState) && isCount(data.odometerKm)
          && areValidReadings(data.odometerReadings) && data.archived is bool;
      }

      // A write adds at most one reading, so checking that one checks them all.
      function areValidReadings(readings) {
        let newReadings = readings.removeAll(resource == null ? [] : resource.data.odometerReadings);
        return readings.size() <= 30
          && (newReadings == [] || (newReadings.size() == 1 && isReading(newReadings[0])));
      }

      function isReading(value) {
        return value.size() == 2 && isDate(value.date) && isCount(value.odometerKm);
      }
    }

    match /plateReservations/{id} {
      allow read: if canRead(['manager', 'fleet']);
      allow create: if canCreate(['manager', 'fleet'], id, ['vehicleId']) && isPlateOf(request.resource.data.vehicleId);
      allow update: if canUpdate(['manager', 'fleet'], ['vehicleId'])
        && (resource.data.vehicleId == null
          ? isPlateOf(request.resource.data.vehicleId)
          : request.resource.data.vehicleId == null && !isPlateOf(resource.data.vehicleId));

      function isPlateOf(vehicleId) {
        let vehicle = getAfter(getPath('vehicles', vehicleId)).data;
        return isLiveRecord(vehicle) && id == vehicle.companyId + '_' + vehicle.plateKey;
      }
    }

    match /maintenancePlans/{id} {
      allow read: if canRead(['manager', 'dispatcher', 'fleet']);
      allow create: if canCreate(['manager', 'fleet'], id, getPlanFields().concat(['vehicleId']))
        && request.resource.data.vehicleId != null
        && refersTo('vehicleId', 'vehicles')
        && isValidPlan(request.resource.data);
      allow update: if canUpdate(['manager', 'fleet'], getPlanFields()) && isValidPlan(request.resource.data);

      function getPlanFields() { return ['type', 'everyKm', 'everyDays', 'lastKm', 'lastDate']; }

      function isValidPlan(data) {
        return data.type in ['oilChange', 'tyres', 'brakes', 'inspection', 'tachograph', 'repair', 'refuelling', 'other']
          && isCount(data.lastKm) && isDate(data.lastDate)
          && (isUnchanged('lastKm') || data.lastKm <= getAfter(getPath('vehicles', data.vehicleId)).data.odometerKm)
          && (isUnchanged('lastDate') || isNotInFuture(data.lastDate))
          && (data.everyKm != null || data.everyDays != null)
          && (data.everyKm == null || (isCount(data.everyKm) && data.everyKm > 0))
          && (data.everyDays == null || (isDayCount(data.everyDays) && data.everyDays > 0));
      }
    }

    match /serviceRecords/{id} { allow read: if canRead(['manager', 'fleet']); }
  }
}
