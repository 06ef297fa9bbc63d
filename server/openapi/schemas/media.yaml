MediaId: { type: string, pattern: '^[0-9a-f]{32}$' }

Photo:
  type: object
  additionalProperties: false
  required: [id, url, thumbUrl]
  properties:
    id: { $ref: '#/MediaId' }
    url: { type: string }
    thumbUrl: { type: string }

Media:
  type: object
  additionalProperties: false
  required: [id, type, url, thumbUrl, width, height]
  properties:
    id: { $ref: '#/MediaId' }
    type: { type: string, enum: [photo, video] }
    url: { type: string }
    thumbUrl: { type: string }
    width: { type: integer }
    height: { type: integer }

VideoUploadConfig:
  type: object
  additionalProperties: false
  required: [isEnabled, maxSeconds, maxMegabytes]
  properties:
    isEnabled: { type: boolean, description: 'False if the server has no ffmpeg' }
    maxSeconds: { type: integer }
    maxMegabytes: { type: integer, description: 'The size limit before compression' }
