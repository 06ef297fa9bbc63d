/me/listings:
  get:
    operationId: listOwnedListings
    summary: List the member's listings in every status
    parameters:
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/business.yaml#/OwnedListingPage' } } }
      default: { $ref: '../responses.yaml#/Error' }

/me/listings/{id}:
  get:
    operationId: getOwnedListing
    summary: Get an own listing with its latest edit
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/business.yaml#/OwnedListing' } } }
      default: { $ref: '../responses.yaml#/Error' }

/listings/{id}/claims:
  post:
    operationId: createClaim
    summary: Claim a listing that has no owner
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/business.yaml#/ClaimInput' } } }
    responses:
      '201':
        description: Created
        content:
          { application/json: { schema: { $ref: '../schemas/common.yaml#/CreatedResource' } } }
      default: { $ref: '../responses.yaml#/Error' }

/me/listings/{id}/revision:
  delete:
    operationId: discardRevision
    summary: Delete the pending or rejected edit of an own published listing
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/business.yaml#/OwnedListing' } } }
      default: { $ref: '../responses.yaml#/Error' }

/me/claims:
  get:
    operationId: listOwnClaims
    summary: List the member's pending and rejected claims
    parameters:
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/business.yaml#/ClaimPage' } } }
      default: { $ref: '../responses.yaml#/Error' }

/me/claims/{id}:
  delete:
    operationId: withdrawClaim
    summary: Withdraw an own claim
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/listings/{id}/offers:
  get:
    operationId: listOffers
    summary: List a listing's offers, cheapest first
    security: []
    parameters:
      - $ref: '../parameters.yaml#/Id'
      - name: from
        in: query
        schema: { $ref: '../schemas/bookings.yaml#/BookingDate' }
      - name: to
        in: query
        schema: { $ref: '../schemas/bookings.yaml#/BookingDate' }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/business.yaml#/OfferList' } } }
      default: { $ref: '../responses.yaml#/Error' }
  post:
    operationId: createOffer
    summary: Add an offer to an own listing
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/business.yaml#/OfferInput' } } }
    responses:
      '201':
        description: Created
        content:
          { application/json: { schema: { $ref: '../schemas/common.yaml#/CreatedResource' } } }
      default: { $ref: '../responses.yaml#/Error' }

/listings/{id}/offers/{offerId}:
  put:
    operationId: updateOffer
    summary: Replace an offer. Existing bookings keep their price.
    parameters:
      - $ref: '../parameters.yaml#/Id'
      - name: offerId
        in: path
        required: true
        schema: { $ref: '../schemas/common.yaml#/Id' }
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/business.yaml#/OfferInput' } } }
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
  delete:
    operationId: deleteOffer
    summary: Delete an offer that has no open bookings
    parameters:
      - $ref: '../parameters.yaml#/Id'
      - name: offerId
        in: path
        required: true
        schema: { $ref: '../schemas/common.yaml#/Id' }
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/listings/{id}/offers/{offerId}/calendar:
  get:
    operationId: getOfferCalendar
    summary: Get an own offer's future blocked and booked dates
    parameters:
      - $ref: '../parameters.yaml#/Id'
      - name: offerId
        in: path
        required: true
        schema: { $ref: '../schemas/common.yaml#/Id' }
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/business.yaml#/OfferCalendar' } } }
      default: { $ref: '../responses.yaml#/Error' }
  put:
    operationId: setBlockedDates
    summary: Replace an offer's blocked dates
    parameters:
      - $ref: '../parameters.yaml#/Id'
      - name: offerId
        in: path
        required: true
        schema: { $ref: '../schemas/common.yaml#/Id' }
    requestBody:
      required: true
      content:
        { application/json: { schema: { $ref: '../schemas/business.yaml#/BlockedDatesInput' } } }
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
