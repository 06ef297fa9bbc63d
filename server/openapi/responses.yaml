NoContent: { description: Done }
Error:
  description: A refusal or a failure
  content: { application/json: { schema: { $ref: 'schemas/common.yaml#/Error' } } }
