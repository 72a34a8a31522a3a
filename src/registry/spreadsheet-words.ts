import type { DeadlineType } from "./deadline-types";
import type { FUELS, VehicleKind } from "./vehicle-options";

// What people write in their sheets, in English, Italian and German. Each entry is a list with
// commas. Case, accents, spaces and punctuation do not count.

/** The first heading of each is the one that the app shows and exports. A form's field keeps its key. */
export const VEHICLE_HEADINGS = {
  plate:
    "Plate, Plate number, Plate no, Number plate, Licence plate, License plate, Licence plate number, License plate number, Reg, Reg no, Reg number, Reg plate, Rego, Registration, Registration no, Registration number, Registration plate, Registration mark, Vehicle reg, Vehicle reg no, Vehicle registration, Vehicle registration number, VRM, VRN, Tag, Tag no, Tag number, Targa, N targa, Numero di targa, Targa veicolo, Kennzeichen, Kennz, Kfz-Kennzeichen, Amtliches Kennzeichen, Amtl Kennzeichen, Nummernschild",
  nickname: "Nickname, Vehicle name, Fleet no, Fleet number, Soprannome, Spitzname",
  make: "Make, Vehicle make, Manufacturer, Brand, Marca, Marke, Hersteller",
  model: "Model, Vehicle model, Modello, Modell",
  makeAndModel:
    "Make and model, Make/model, Marca e modello, Marca/modello, Marke und Modell, Marke/Modell",
  year: "Year, Model year, Year of manufacture, Reg year, Anno, Anno immatricolazione, Anno di immatricolazione, Baujahr, Bj, Jahr",
  kind: "Kind, Vehicle type, Tipo veicolo, Fahrzeugart",
  fuel: "Fuel, Fuel type, Alimentazione, Carburante, Kraftstoff, Kraftstoffart, Treibstoff",
  mileageKm:
    "Mileage, Current mileage, Odometer, Odometer reading, Odo, Miles, Km, Kms, Kilometres, Kilometers, Chilometri, Chilometraggio, Km attuali, Kilometer, Kilometerstand, Km-Stand, Laufleistung, Tachostand",
  distanceUnit: "Distance unit",
  readOn: "Mileage read on, Mileage date, Odometer date",
  vehicleNotes: "Vehicle notes",
  soldOn: "Sold on",
} as const;

export const DEADLINE_HEADINGS = {
  type: "Type, Deadline type, Category, Tipo, Tipo scadenza, Tipologia, Categoria, Art, Typ, Kategorie",
  title:
    "Title, Description, Item, Job, Task, Reminder, Document, What, Titolo, Descrizione, Titel, Beschreibung",
  dueDate: "Due date, End date, Valid to, Enddatum",
  completedAt:
    "Completed on, Completed, Date completed, Completion date, Done on, Paid on, Date paid, Completato il, Pagato il, Data pagamento, Erledigt am, Bezahlt am",
  amount: "Amount, Amount due, Cost, Price, Premium, Importo, Costo, Prezzo, Betrag, Kosten, Preis",
  completedKm: "Odometer when done",
  mileageThresholdKm: "Mileage threshold, Due at mileage",
  notes:
    "Notes, Note, Comments, Comment, Remarks, Annotazioni, Notizen, Notiz, Bemerkung, Bemerkungen, Anmerkungen",
  repeatMonths: "Repeat months, Interval months, Every months, Intervallo mesi, Intervall Monate",
  repeatDistance: "Repeat distance",
  repeatFrom: "Repeat from",
  repeatDay: "Repeat on day",
  reminderOffsetsDays: "Reminder days",
  reminderTime: "Reminder time",
  reminderSound: "Reminder sound",
  nextNotNeeded: "Next not needed",
  isStopped: "Stopped by sale",
  id: "Deadline ID",
  previousDeadlineId: "Previous deadline ID",
} as const;

/** A name also becomes the deadline's title, as it is spelled here. */
export const TYPE_NAMES: Record<DeadlineType, string> = {
  insurance:
    "Insurance, Car insurance, Van insurance, Vehicle insurance, Motor insurance, Insurance policy, Policy, Assicurazione, RCA, RC auto, Polizza, Versicherung, Kfz-Versicherung, Haftpflicht",
  road_tax:
    "Road tax, Tax, Car tax, Vehicle tax, VED, RFL, Bollo, Bollo auto, Tassa automobilistica, Steuer, Kfz-Steuer",
  inspection:
    "Inspection, State inspection, Safety inspection, MOT, NCT, CVRT, WOF, Revisione, HU, HU/AU, TÜV, TÜV/HU, HU/TÜV, TÜV/AU, Hauptuntersuchung",
  maintenance:
    "Maintenance, Service, Servicing, Annual service, Full service, Interim service, Oil change, Timing belt, Cambelt, Manutenzione, Tagliando, Cambio olio, Wartung, Inspektion, Kundendienst, Ölwechsel, Zahnriemen",
  tyres:
    "Tyres, Tires, Tyre change, Tire change, Tire rotation, Winter tyres, Summer tyres, Gomme, Cambio gomme, Pneumatici, Reifen, Reifenwechsel, Winterreifen, Sommerreifen",
  custom: "Custom",
};

export const KIND_NAMES: Record<VehicleKind, string> = {
  car: "Car, Van, Truck, Pickup, SUV, Auto, Autovettura, Furgone, Autocarro, Pkw, Lkw, Transporter",
  motorcycle: "Motorcycle, Motorbike, Bike, Scooter, Moped, Moto, Motociclo, Motorrad, Roller",
};

export const FUEL_NAMES: Record<(typeof FUELS)[number], string> = {
  petrol: "Petrol, Gasoline, Unleaded, Benzina, Benzin",
  diesel: "Diesel, Gasolio",
  lpg: "LPG, GPL, Autogas",
  methane: "Methane, CNG, Metano, Erdgas",
  hybrid: "Hybrid, Plug-in hybrid, PHEV, Ibrida, Ibrido",
  electric: "Electric, EV, Elettrica, Elettrico, Elektro",
  other: "Other",
};

/** Single words within a heading. */
export const HEADING_WORDS = {
  due: "due, expiry, expires, expire, expiration, exp, renewal, renews, renew, valid, until, ends, end, next, deadline, scadenza, scad, scade, prossimo, prossima, rinnovo, fällig, faellig, Fälligkeit, Ablauf, gültig, bis, nächste, nächster, nächstes, naechste, Termin, Frist, Ende",
  notDue:
    "last, previous, from, since, start, issued, done, days, weeks, months, ultimo, ultima, dal, inizio, giorni, mesi, letzte, letzter, letztes, ab, von, seit, Beginn, Tage, Monate",
  amount:
    "amount, cost, price, premium, fee, importo, costo, prezzo, premio, Betrag, Kosten, Preis, Beitrag",
  km: "km, kms, kilometres, kilometers, chilometri, chilometraggio, Kilometer, Kilometerstand",
  mi: "mi, miles",
  distance: "mileage, odometer",
  filler: "date, on, of, at, by, in, data, di, del, della, il, Datum, am, bei",
} as const;

/** In a column of make and model, any other make is the first word. */
export const TWO_WORD_MAKES =
  "Alfa Romeo, Aston Martin, Harley Davidson, Land Rover, Mercedes Benz, Moto Guzzi, MV Agusta, Range Rover, Rolls Royce, Royal Enfield".split(
    ", ",
  );

export const MONTH_NAMES = [
  "january gennaio janner",
  "february febbraio",
  "march marzo maerz mrz",
  "aprile",
  "may maggio mai",
  "june giugno juni",
  "july luglio juli",
  "august agosto",
  "september settembre",
  "october ottobre oktober",
  "november novembre",
  "december dicembre dezember",
].map((names) => names.split(" "));

export const WEEKDAY_NAMES = [
  "monday tuesday wednesday weds thursday friday saturday sunday",
  "lunedi martedi mercoledi giovedi venerdi sabato domenica",
  "montag dienstag mittwoch donnerstag freitag samstag sonntag",
].flatMap((names) => names.split(" "));
