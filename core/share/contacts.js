import { boatCardSchema } from "../assistance/schemas.js";

// They all get one group text, whose size networks limit.
export const MAX_EMERGENCY_CONTACTS = 10;

/** Someone ashore who is sent the boat's position. The number may come later. */
export const emergencyContactSchema = {
  type: "object",
  required: ["name"],
  properties: {
    name: { type: "string", maxLength: 60 },
    phone: boatCardSchema.properties.callbackNumber,
  },
};
