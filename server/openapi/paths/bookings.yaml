/bookings:
  get:
    operationId: listOwnBookings
    summary: List the member's bookings
    parameters:
      - name: period
        in: query
        schema: { $ref: '#/components/schemas/RequestPeriod' }
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/BookingPage' } } }
      default: { $ref: '#/components/responses/Error' }
  post:
    operationId: createBooking
    summary: Request a stay or a rental. Without offerId, the cheapest offer that fits is taken.
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/BookingInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
      default: { $ref: '#/components/responses/Error' }

/bookings/{id}:
  get:
    operationId: getBooking
    summary: Get a booking as its member or as the listing's owner
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
      default: { $ref: '#/components/responses/Error' }

/bookings/{id}/confirm:
  post:
    operationId: confirmBooking
    summary: Confirm a request as the owner
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
      default: { $ref: '#/components/responses/Error' }

/bookings/{id}/decline:
  post:
    operationId: declineBooking
    summary: Decline a request as the owner
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
      default: { $ref: '#/components/responses/Error' }

/bookings/{id}/cancel:
  post:
    operationId: cancelBooking
    summary: Cancel a booking as its member or as the owner
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content:
        { application/json: { schema: { $ref: '#/components/schemas/BookingCancellation' } } }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
      default: { $ref: '#/components/responses/Error' }

/listings/{id}/bookings:
  get:
    operationId: listListingBookings
    summary: List the bookings of an own listing
    parameters:
      - $ref: '#/components/parameters/Id'
      - name: period
        in: query
        schema: { $ref: '#/components/schemas/RequestPeriod' }
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/BookingPage' } } }
      default: { $ref: '#/components/responses/Error' }
