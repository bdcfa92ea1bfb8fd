import type { ValueKind } from '../candidate';

/** Comma-separated phrases that introduce a private number, without "no.", "number" or "ID". */
export const PRIVATE_NUMBER_LABELS: [ValueKind, string][] = [
  [
    { type: 'ssn' },
    `ssn, ssns, ss, ssan, social, social security, soc sec, itin, atin, sin, social insurance,
     individual taxpayer identification, national insurance, seguro social`,
  ],
  [
    { type: 'other', subtype: 'tax_id' },
    `tin, ein, fein, ptin, efin, tax id, taxpayer id, tax identification, taxpayer identification,
     employer id, employer identification, federal id, fed id, federal identification, state id,
     identifying, caf, vat id, gst id, state no`,
  ],
  [
    { type: 'account' },
    `account, accounts, acct, acc, a/c, checking, chk, savings, sav, brokerage, portfolio, ira, hsa,
     iban, clabe, money market, escrow no, contract, annuity, cuenta, dda, wallet`,
  ],
  [{ type: 'account', subtype: 'routing' }, 'routing, aba, rtn, transit, sort code, bsb, r/t'],
  [
    { type: 'account', subtype: 'card' },
    'card, visa, mastercard, mc, amex, american express, discover, diners, pan',
  ],
  [{ type: 'account', subtype: 'policy' }, 'policy, policies, pol, binder, certificate, cert'],
  [{ type: 'account', subtype: 'claim' }, 'claim, claims, clm, icn, dcn'],
  [
    { type: 'account', subtype: 'member' },
    `member, membership, mbr, subscriber, enrollee, insured id, insurance id, plan id, medicaid,
     rewards, loyalty, frequent flyer, participant, beneficiary id`,
  ],
  [{ type: 'account', subtype: 'group' }, 'group, grp, rxgrp'],
  [
    { type: 'account', subtype: 'medicare' },
    'medicare id, medicare no, medicare number, medicare beneficiary, mbi, hicn',
  ],
  [{ type: 'account', subtype: 'loan' }, 'loan, mortgage no, mortgage number, mers min'],
  [
    { type: 'other', subtype: 'record' },
    'mrn, mr no, medical record, med rec, record, chart, encounter, csn, fin, admission, nhs',
  ],
  [{ type: 'other', subtype: 'patient_id' }, 'patient, pt, pet id, animal id'],
  [{ type: 'other', subtype: 'client_id' }, 'client, customer, cust, owner id, tenant id'],
  [
    { type: 'other', subtype: 'employee_id' },
    'employee, emp, empl, badge, personnel, staff, payroll id, associate, worker',
  ],
  [
    { type: 'other', subtype: 'license' },
    'license, licence, lic, dl, dln, cdl, oln, permit, bar, sbn, nmls, npn, crd, commission no',
  ],
  [{ type: 'other', subtype: 'passport' }, 'passport'],
  [
    { type: 'other', subtype: 'case' },
    'case, docket, cause, matter, application, applications, index no, citation, booking, inmate',
  ],
  [{ type: 'other', subtype: 'report' }, 'report, incident'],
  [{ type: 'other', subtype: 'prescription' }, 'rx, prescription, script'],
  [{ type: 'other', subtype: 'accession' }, 'accession, specimen, requisition, lab id, sample id'],
  [
    { type: 'other', subtype: 'authorization' },
    'authorization, authorisation, auth, preauthorization, precertification, precert, referral',
  ],
  [{ type: 'other', subtype: 'npi' }, 'npi, national provider'],
  [{ type: 'other', subtype: 'dea' }, 'dea, dea registration'],
  [{ type: 'other', subtype: 'vin' }, 'vin, vehicle identification, vehicle id, hull'],
  [{ type: 'other', subtype: 'plate' }, 'plate, plates'],
  [{ type: 'other', subtype: 'parcel' }, 'parcel, apn, folio, tax map, property id'],
  [{ type: 'other', subtype: 'microchip' }, 'microchip, chip, transponder'],
  [{ type: 'other', subtype: 'rabies_tag' }, 'rabies tag'],
  [{ type: 'other', subtype: 'registration' }, 'registration, reg no, akc'],
  [
    { type: 'other', subtype: 'pin' },
    'pin, cvv, cvc, cvv2, security code, passcode, access code, verification code, gate code',
  ],
  [{ type: 'other' }, 'student, alien, uscis, sevis, dod, serial, s/n, imei, meter, tag, control'],
  [
    { type: 'phone' },
    `phone, phones, telephone, tel, ph, cell, cellphone, mobile, mob, fax, facsimile, pager, call,
     text, dial, whatsapp, home, work, office, daytime, evening, contact, telefono`,
  ],
  [{ type: 'address' }, 'zip, zip code, postal code, postcode'],
  [
    { type: 'date', subtype: 'birth_date' },
    'dob, birth, birth date, birthday, born, nacimiento, whelped, foaled',
  ],
];

const REFERENCE_LABELS = `
  form, forms, schedule, schedules, line, lines, box, boxes, page, pages, pp, part, step, omb,
  omb control, cat, catalog, publication, pub, sequence, rev, revision, edition, version, section,
  sections, sec, article, articles, rule, rules, regulation, regulations, reg, rul, proc, notice,
  chapter, title, paragraph, clause, exhibit, law, act, decree, directive, resolution, protocol,
  ordinance, statute, statutes, stat, ann, usc, cfr, rcw, ors, ilcs, mcl, nrs, endorsement, iso`;

const PUBLIC_CODE_LABELS = `
  isbn, icd, icd10, icd9, cm, cpt, hcpcs, cdt, ndc, drg, loinc, snomed, dx, diagnosis, diagnosis code,
  procedure, procedure code, service code, revenue code, naics, naic, business code, activity code,
  cusip, isin, sku, upc, ean, plu, item, item code, product, product code, model, barcode`;

const QUANTITY_LABELS = `
  amount, amounts, amt, balance, total, subtotal, sum, price, cost, fee, fees, charge, charges,
  wages, salary, income, gross, net, pay, earnings, withheld, tax, taxes, premium, limit, limits,
  deductible, value, worth, revenue, sales, profit, expenses, assets, liabilities, principal,
  interest, rent, budget, proceeds, basis, ytd, usd, eur, gbp, cad, qty, quantity, shares, units,
  hours, odometer, mileage, miles, reading, usage, population, count, platelets, result, range,
  weight, dose, points`;

/** Phrases that introduce a public number, with the most consecutive digits that it can have. */
export const PUBLIC_NUMBER_LABELS: [number, string][] = [
  [6, REFERENCE_LABELS],
  [14, PUBLIC_CODE_LABELS],
  [8, QUANTITY_LABELS],
];

/** Words that say that what follows is an identifier, whatever word they follow. */
export const NUMBER_MARKERS = 'no nos num nr nbr number numbers id identifier identification ref';

/** Words that can stand between a label and its number. */
export const LABEL_FILLERS = `
  s is was are were as in on at of the a an his her my your their our its me us him them reads
  recorded listed shown given under with new old current prior last four digits ending ends end
  optional required if any known see instructions assigned issued file date mm dd yy yyyy`;
