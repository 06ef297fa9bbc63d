/media:
  post:
    operationId: uploadMedia
    summary: Upload a photo or a video
    description: >-
      A photo is a JPEG, PNG or WebP file of at most 25 MB. A part with a video/* content type is an
      MP4, MOV or WebM file of at most 60 s and 300 MB, which is compressed to at most 50 MB.
      An upload that is not attached to anything within a day is deleted.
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
        content: { application/json: { schema: { $ref: '../schemas/media.yaml#/Media' } } }
      default: { $ref: '../responses.yaml#/Error' }
