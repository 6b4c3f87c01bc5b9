const time = { type: "string", format: "date-time" };
const number = { type: "number" };
const text = { type: "string" };
const orNull = (schema) => ({ ...schema, type: [schema.type, "null"] });
const record = (always, sometimes) => ({
  type: "object",
  required: Object.keys(always),
  properties: { ...always, ...sometimes },
});

const point = {
  lat: { type: "number", minimum: -90, maximum: 90 },
  lon: { type: "number", minimum: -180, maximum: 180 },
};

export const weatherQuerySchema = record(point);

const alertFields = {
  alertsStatus: {
    type: "string",
    enum: ["known", "unavailable", "not_covered"],
    description:
      "An empty list of alerts means that there is none only when this is `known`",
  },
  alerts: {
    type: "array",
    items: record(
      {
        title: text,
        severity: text,
        onset: orNull(time),
        expires: {
          ...time,
          description: "Its end; with `openEnded`, that of its bulletin",
        },
        area: orNull(text),
        description: orNull(text),
      },
      {
        openEnded: {
          type: "boolean",
          description:
            "It has no end time, and applies until it is no longer listed",
        },
        nextBulletinAt: { ...time, description: "When to look it up again" },
      },
    ),
  },
};

/** The alerts at a point, which a reply has with or without a forecast. */
export const lookUpSchema = record({
  ...point,
  fetchedAt: time,
  ...alertFields,
});

export const snapshotSchema = record({
  ...point,
  fetchedAt: time,
  modelRunAt: time,
  source: { type: "string", enum: ["global", "us"] },
  steps: {
    type: "array",
    items: record({
      time,
      windKn: number,
      gustKn: number,
      windDirDeg: {
        ...number,
        description: "Where the wind comes from, in degrees true",
      },
      waveM: {
        ...orNull(number),
        description: "Significant height; null over land or ice",
      },
      pressureHpa: number,
    }),
  },
  ...alertFields,
});

export const noForecastSchema = {
  description: "There is no forecast; the alerts are given all the same",
  ...record({ code: text, message: text, ...lookUpSchema.properties }),
};
