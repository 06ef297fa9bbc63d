/listings:
  get:
    operationId: listListings
    summary: List approved listings. The nearest order requires lat and lng.
    security: []
    parameters:
      - $ref: '#/components/parameters/Query'
      - $ref: '#/components/parameters/City'
      - name: district
        in: query
        schema: { type: string, maxLength: 60 }
      - $ref: '#/components/parameters/Category'
      - name: subcategory
        in: query
        schema: { $ref: '#/components/schemas/Subcategory' }
      - name: priceLevel
        in: query
        schema: { $ref: '#/components/schemas/PriceLevel' }
      - name: openNow
        in: query
        schema: { type: boolean }
      - name: sort
        in: query
        schema: { type: string, enum: [recommended, nearest, price] }
      - name: from
        in: query
        description: With to, keeps the listings that have a free offer on every night
        schema: { $ref: '#/components/schemas/BookingDate' }
      - name: to
        in: query
        schema: { $ref: '#/components/schemas/BookingDate' }
      - name: guests
        in: query
        schema: { type: integer, minimum: 1, maximum: 10 }
      - name: maxPrice
        in: query
        description: Per night or day
        schema: { type: number, minimum: 1, maximum: 10000000 }
      - name: lat
        in: query
        schema: { $ref: '#/components/schemas/Latitude' }
      - name: lng
        in: query
        schema: { $ref: '#/components/schemas/Longitude' }
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/ListingPage' } } }
      default: { $ref: '#/components/responses/Error' }
  post:
    operationId: submitListing
    summary: Submit a business for review
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/ListingInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '#/components/schemas/OwnedListing' } } }
      default: { $ref: '#/components/responses/Error' }

/listings/{id}:
  get:
    operationId: getListing
    summary: Get a listing. Only its owner and moderators see one that is not approved.
    security: []
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/Listing' } } }
      default: { $ref: '#/components/responses/Error' }
  put:
    operationId: reviseListing
    summary: Submit an edit of an own listing. Its approved version stays public.
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/ListingInput' } } }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/OwnedListing' } } }
      default: { $ref: '#/components/responses/Error' }
  patch:
    operationId: updateListingAvailability
    summary: Hide or show an own listing, or set a taxi operator's duty
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content:
        { application/json: { schema: { $ref: '#/components/schemas/ListingAvailability' } } }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/OwnedListing' } } }
      default: { $ref: '#/components/responses/Error' }
  delete:
    operationId: deleteOwnedListing
    summary: Delete an own listing that has never had a booking or taxi request
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/map:
  get:
    operationId: listMapMarkers
    summary: Group the listings of the grid cells that cover a viewport into at most 100 markers
    security: []
    parameters:
      - name: south
        in: query
        required: true
        schema: { $ref: '#/components/schemas/Latitude' }
      - name: west
        in: query
        required: true
        schema: { $ref: '#/components/schemas/Longitude' }
      - name: north
        in: query
        required: true
        schema: { $ref: '#/components/schemas/Latitude' }
      - name: east
        in: query
        required: true
        schema: { $ref: '#/components/schemas/Longitude' }
      - $ref: '#/components/parameters/Category'
      - $ref: '#/components/parameters/Query'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/MapMarkerList' } } }
      default: { $ref: '#/components/responses/Error' }
