/bookings:
  get:
    operationId: listOwnBookings
    summary: List the member's bookings
    parameters:
      - name: period
        in: query
        schema: { $ref: '../schemas/bookings.yaml#/RequestPeriod' }
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/bookings.yaml#/BookingPage' } } }
      default: { $ref: '../responses.yaml#/Error' }
  post:
    operationId: createBooking
    summary: Request a stay or a rental. Without offerId, the cheapest offer that fits is taken.
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/bookings.yaml#/BookingInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '../schemas/bookings.yaml#/Booking' } } }
      default: { $ref: '../responses.yaml#/Error' }

/bookings/{id}:
  get:
    operationId: getBooking
    summary: Get a booking as its member or as the listing's owner
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/bookings.yaml#/Booking' } } }
      default: { $ref: '../responses.yaml#/Error' }

/bookings/{id}/confirm:
  post:
    operationId: confirmBooking
    summary: Confirm a request as the owner
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/bookings.yaml#/Booking' } } }
      default: { $ref: '../responses.yaml#/Error' }

/bookings/{id}/decline:
  post:
    operationId: declineBooking
    summary: Decline a request as the owner
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/bookings.yaml#/Booking' } } }
      default: { $ref: '../responses.yaml#/Error' }

/bookings/{id}/cancel:
  post:
    operationId: cancelBooking
    summary: Cancel a booking as its member or as the owner
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content:
        { application/json: { schema: { $ref: '../schemas/bookings.yaml#/BookingCancellation' } } }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/bookings.yaml#/Booking' } } }
      default: { $ref: '../responses.yaml#/Error' }

/listings/{id}/bookings:
  get:
    operationId: listListingBookings
    summary: List the bookings of an own listing
    parameters:
      - $ref: '../parameters.yaml#/Id'
      - name: period
        in: query
        schema: { $ref: '../schemas/bookings.yaml#/RequestPeriod' }
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/bookings.yaml#/BookingPage' } } }
      default: { $ref: '../responses.yaml#/Error' }
