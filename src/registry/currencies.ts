/** What Settings lists. Hermes has no names for currencies, and any other code can be typed. */
export const CURRENCY_NAMES: Readonly<Record<string, string>> = {
  EUR: "Euro",
  GBP: "Pound sterling",
  USD: "US dollar",
  AUD: "Australian dollar",
  BRL: "Brazilian real",
  CAD: "Canadian dollar",
  CZK: "Czech koruna",
  DKK: "Danish krone",
  HUF: "Hungarian forint",
  INR: "Indian rupee",
  JPY: "Japanese yen",
  MXN: "Mexican peso",
  NZD: "New Zealand dollar",
  NOK: "Norwegian krone",
  PLN: "Polish złoty",
  RON: "Romanian leu",
  ZAR: "South African rand",
  SEK: "Swedish krona",
  CHF: "Swiss franc",
  TRY: "Turkish lira",
};

/** The ISO 4217 codes of money in use, and of some that was replaced lately. Hermes cannot list them. */
export const CURRENCY_CODES: readonly string[] = `
  AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP
  BYN BZD CAD CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP
  GEL GHS GIP GMD GNF GTQ GYD HKD HNL HRK HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS
  KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR
  MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF
  SAR SBD SCR SDG SEK SGD SHP SLE SLL SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY TTD
  TWD TZS UAH UGX USD UYU UZS VED VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG ZWL`
  .trim()
  .split(/\s+/);
