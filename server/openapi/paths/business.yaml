/me/listings:
  get:
    operationId: listOwnedListings
    summary: List the member's listings in every status
    parameters:
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/OwnedListingPage' } } }
      default: { $ref: '#/components/responses/Error' }

/me/listings/{id}:
  get:
    operationId: getOwnedListing
    summary: Get an own listing with its latest edit
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/OwnedListing' } } }
      default: { $ref: '#/components/responses/Error' }

/listings/{id}/claims:
  post:
    operationId: createClaim
    summary: Claim a listing that has no owner
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/ClaimInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '#/components/schemas/CreatedResource' } } }
      default: { $ref: '#/components/responses/Error' }

/me/claims:
  get:
    operationId: listOwnClaims
    summary: List the member's pending and rejected claims
    parameters:
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/ClaimPage' } } }
      default: { $ref: '#/components/responses/Error' }

/me/claims/{id}:
  delete:
    operationId: withdrawClaim
    summary: Withdraw an own claim
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/listings/{id}/offers:
  get:
    operationId: listOffers
    summary: List a listing's offers, cheapest first
    security: []
    parameters:
      - $ref: '#/components/parameters/Id'
      - name: from
        in: query
        schema: { $ref: '#/components/schemas/BookingDate' }
      - name: to
        in: query
        schema: { $ref: '#/components/schemas/BookingDate' }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/OfferList' } } }
      default: { $ref: '#/components/responses/Error' }
  post:
    operationId: createOffer
    summary: Add an offer to an own listing
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/OfferInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '#/components/schemas/CreatedResource' } } }
      default: { $ref: '#/components/responses/Error' }

/listings/{id}/offers/{offerId}:
  put:
    operationId: updateOffer
    summary: Replace an offer. Existing bookings keep their price.
    parameters:
      - $ref: '#/components/parameters/Id'
      - name: offerId
        in: path
        required: true
        schema: { $ref: '#/components/schemas/Id' }
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/OfferInput' } } }
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
  delete:
    operationId: deleteOffer
    summary: Delete an offer that has no open bookings
    parameters:
      - $ref: '#/components/parameters/Id'
      - name: offerId
        in: path
        required: true
        schema: { $ref: '#/components/schemas/Id' }
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/listings/{id}/offers/{offerId}/calendar:
  get:
    operationId: getOfferCalendar
    summary: Get an own offer's future blocked and booked dates
    parameters:
      - $ref: '#/components/parameters/Id'
      - name: offerId
        in: path
        required: true
        schema: { $ref: '#/components/schemas/Id' }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/OfferCalendar' } } }
      default: { $ref: '#/components/responses/Error' }
  put:
    operationId: setBlockedDates
    summary: Replace an offer's blocked dates
    parameters:
      - $ref: '#/components/parameters/Id'
      - name: offerId
        in: path
        required: true
        schema: { $ref: '#/components/schemas/Id' }
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/BlockedDatesInput' } } }
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
