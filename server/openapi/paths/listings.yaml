/listings:
  get:
    operationId: listListings
    summary: List approved listings. The nearest order requires lat and lng.
    security: []
    parameters:
      - $ref: '../parameters.yaml#/Query'
      - $ref: '../parameters.yaml#/City'
      - name: district
        in: query
        schema: { type: string, maxLength: 60 }
      - $ref: '../parameters.yaml#/Category'
      - &subcategory
        name: subcategory
        in: query
        schema: { $ref: '../schemas/listings.yaml#/Subcategory' }
      - &priceLevel
        name: priceLevel
        in: query
        schema: { $ref: '../schemas/listings.yaml#/PriceLevel' }
      - &openNow
        name: openNow
        in: query
        schema: { type: boolean }
      - name: sort
        in: query
        schema: { type: string, enum: [recommended, nearest, price] }
      - &from
        name: from
        in: query
        description: With to, keeps the listings that have a free offer on every night
        schema: { $ref: '../schemas/bookings.yaml#/BookingDate' }
      - &to
        name: to
        in: query
        schema: { $ref: '../schemas/bookings.yaml#/BookingDate' }
      - &guests
        name: guests
        in: query
        schema: { type: integer, minimum: 1, maximum: 10 }
      - &maxPrice
        name: maxPrice
        in: query
        description: Per night or day
        schema: { type: number, minimum: 1, maximum: 10000000 }
      - name: lat
        in: query
        schema: { $ref: '../schemas/common.yaml#/Latitude' }
      - name: lng
        in: query
        schema: { $ref: '../schemas/common.yaml#/Longitude' }
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/listings.yaml#/ListingPage' } } }
      default: { $ref: '../responses.yaml#/Error' }
  post:
    operationId: submitListing
    summary: Submit a business for review
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/business.yaml#/ListingInput' } } }
    responses:
      '201':
        description: Created
        content:
          { application/json: { schema: { $ref: '../schemas/business.yaml#/OwnedListing' } } }
      default: { $ref: '../responses.yaml#/Error' }

/listings/{id}:
  get:
    operationId: getListing
    summary: Get a listing. Only its owner and moderators see one that is not approved.
    security: []
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/listings.yaml#/Listing' } } }
      default: { $ref: '../responses.yaml#/Error' }
  put:
    operationId: reviseListing
    summary: Submit an edit of an own listing. Its approved version stays public.
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/business.yaml#/ListingInput' } } }
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/business.yaml#/OwnedListing' } } }
      default: { $ref: '../responses.yaml#/Error' }
  patch:
    operationId: updateListingAvailability
    summary: Hide or show an own listing, or set a taxi operator's duty
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content:
        { application/json: { schema: { $ref: '../schemas/business.yaml#/ListingAvailability' } } }
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/business.yaml#/OwnedListing' } } }
      default: { $ref: '../responses.yaml#/Error' }
  delete:
    operationId: deleteOwnedListing
    summary: Delete an own listing that has never had a booking or taxi request
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/map:
  get:
    operationId: listMapMarkers
    summary: Group the listings of the grid cells that cover a viewport into at most 100 markers
    security: []
    parameters:
      - name: south
        in: query
        required: true
        schema: { $ref: '../schemas/common.yaml#/Latitude' }
      - name: west
        in: query
        required: true
        schema: { $ref: '../schemas/common.yaml#/Longitude' }
      - name: north
        in: query
        required: true
        schema: { $ref: '../schemas/common.yaml#/Latitude' }
      - name: east
        in: query
        required: true
        schema: { $ref: '../schemas/common.yaml#/Longitude' }
      - $ref: '../parameters.yaml#/Category'
      - $ref: '../parameters.yaml#/Query'
      - *subcategory
      - *priceLevel
      - *openNow
      - *from
      - *to
      - *guests
      - *maxPrice
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/listings.yaml#/MapMarkerList' } } }
      default: { $ref: '../responses.yaml#/Error' }
