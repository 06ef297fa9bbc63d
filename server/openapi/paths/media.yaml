/media:
  post:
    operationId: uploadMedia
    summary: Upload a JPEG, PNG or WebP photo of at most 25 MB
    description: An upload that is not attached to anything within a day is deleted.
    requestBody:
      content:
        multipart/form-data:
          schema:
            type: object
            properties:
              file: { type: string, format: binary }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '#/components/schemas/Media' } } }
      default: { $ref: '#/components/responses/Error' }
