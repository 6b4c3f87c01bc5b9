import { iso } from "./clock.js";
import { fromRow } from "./record.js";
import { deadlinesOf, isUnseen } from "./triage.js";
import { phoneStatus } from "./views.js";
import { timeIn } from "./wordings.js";

// What a new position changes. None of it makes a new revision.
const MOVING = {
  lat: undefined,
  lon: undefined,
  position: undefined,
  battery: undefined,
  watch: undefined,
  heardAt: undefined,
  trackSlot: undefined,
  phones: undefined,
};
const standingPart = (record) => JSON.stringify({ ...record, ...MOVING });
const phonePart = (record) => JSON.stringify(phoneStatus(record));

/** One change to a case: its `record`, to alter in place, and the rows that go with it. saving.js stores it. */
export class Edit {
  contacts = [];
  messages = [];
  history = [];
  trackPoint = null;
  /** The cases that this edit has made part of this one. */
  mergedIds = [];
  /** Set when the thread or the contacts changed without a row being added here. */
  listsChanged = false;
  /** The installation that is answered directly, and so needs no push. */
  caller = null;

  /** `storedRow` is null for a case that is being opened. */
  constructor(record, storedRow = null, now = Date.now()) {
    this.record = record;
    this.storedRow = storedRow;
    this.now = now;
    this.at = iso(now);
    // Following the clock keeps versions growing across a restore.
    this.version = Math.max(record.version + 1, now);
  }

  static of(row, now) {
    return new Edit(fromRow(row), row, now);
  }

  log(actor, action, detail) {
    this.history.push({ actor, action: `assistance.${action}`, detail });
  }

  /** Rings at the desk until an operator has seen it. A closed case rings for nothing. */
  alert(cause) {
    if (this.record.closedAt) return;
    if (!isUnseen(this.record)) this.record.alertedAt = this.at;
    this.record.alerts[cause] = this.version;
  }

  /** Adds a call, request, SMS or case by hand, or a `text` that a phone says it wrote. */
  addContact(contact) {
    this.contacts.push({
      installationId: null,
      at: this.at,
      reason: null,
      personsOnBoard: null,
      note: null,
      sender: null,
      heading: null,
      matched: 0,
      ...contact,
      headingTime: timeIn(contact.heading),
    });
  }

  addMessage({
    id,
    from,
    text = null,
    quick = null,
    by = null,
    answers = null,
  }) {
    this.version += 1;
    const { at, version: order } = this;
    this.messages.push({ id, from, text, quick, by, answers, at, order });
  }

  #checkDeadlines() {
    const { record } = this;
    for (const [name, time] of Object.entries(deadlinesOf(record))) {
      const isPast = time <= this.now;
      if (isPast && !record[name]) {
        this.alert(name);
        this.log("server", "alerted", { alert: name });
      }
      if (!isPast) delete record.alerts[name];
      record[name] = isPast;
    }
  }

  /** Stamps the record with its new version, and says whether phones have something to learn. */
  finish() {
    const { record, version } = this;
    this.#checkDeadlines();
    const differsIn = (part) => part(record) !== part(fromRow(this.storedRow));
    const isPhoneNews =
      !this.storedRow ||
      this.listsChanged ||
      this.messages.length > 0 ||
      differsIn(phonePart);
    const isDeskNews =
      isPhoneNews ||
      this.contacts.length + this.history.length > 0 ||
      differsIn(standingPart);
    record.version = version;
    if (isDeskNews) record.revision = version;
    if (isPhoneNews) record.phoneRevision = version;
    return isPhoneNews;
  }
}
