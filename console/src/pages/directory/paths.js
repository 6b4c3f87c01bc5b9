export const CONTACTS = "/operator/contacts";
export const CENTRES = "/operator/rescue-centres";

/** Stands for an id in the address of a new contact. No real id has an underscore. */
export const NEW = "_new";
