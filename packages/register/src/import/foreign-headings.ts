import type { ImportField } from './import.types';

/** Headings in French, German, Dutch, Norwegian and Spanish, a language between each semicolon, the surest of each first. */
export const FOREIGN_HEADINGS: Partial<Record<ImportField, string>> = {
  site: 'usine, établissement; werk, standort, standortwerk, betrieb, anlage; vestiging, fabriek, installatie; anlegg, innretning, installasjon; planta, instalación',
  area: 'secteur, atelier, local, emplacement, localisation, lieu, unité, bâtiment; bereich, anlagenteil, teilanlage, raum, einbauort, gebäude, ort; gebied, ruimte, locatie, afdeling, gebouw; område, lokasjon, plassering, modul, rom; ubicación, emplazamiento, unidad',
  zone: 'zonage, classement, classement zone; zoneneinteilung; zonering, gevarenzone, zone indeling; sone, soneklassifisering, områdeklassifisering; zona',
  environment: 'environnement, ambiance, milieu; umgebung, umgebungsbedingungen; omgeving; miljø, omgivelser',
  tagNo:
    'repère, repère équipement, repère fonctionnel, identifiant; betriebsmittelkennzeichen, bmk, kennzeichen, anlagenkennzeichen, messstelle, plt stelle; tagnummer, objectnummer, objectcode; utstyrsnummer, merkenummer; etiqueta',
  description:
    'désignation, libellé, équipement, matériel; bezeichnung, beschreibung, benennung, betriebsmittel; omschrijving, beschrijving; beskrivelse, utstyr; descripción, equipo',
  type: 'type équipement, type matériel, famille; geräteart, betriebsmittelart; soort, soort apparaat; utstyrstype',
  marking:
    'marquage, plaque signalétique; kennzeichnung, typenschild; markering, codering, typeplaat; merking, merkeskilt; marcado',
  protection: 'mode protection; zündschutzart; beschermingswijze; beskyttelsesart, utførelse',
  epl: 'niveau protection, catégorie; geräteschutzniveau, gerätekategorie, kategorie; beschermingsniveau; kategori',
  group: 'groupe gaz, groupe; explosionsgruppe, gasgruppe, gruppe; gasgroep, groep; gassgruppe',
  tempClass: 'classe température, classe t; temperaturklasse, t klasse, temp klasse; temperatuurklasse',
  surfaceTemp: 'température surface; oberflächentemperatur; oppervlaktetemperatuur; overflatetemperatur',
  ambient: 'température ambiante; umgebungstemperatur; omgevingstemperatuur; omgivelsestemperatur',
  ipRating: 'indice protection, indice ip; schutzart, ip schutzart; ip klasse; kapslingsgrad, ip grad',
  certNo:
    'certificat, attestation; bescheinigung, zertifikat, baumusterprüfbescheinigung, zertifikatsnummer; certificaat, certificaatnummer; sertifikat, sertifikatnummer',
  manufacturer:
    'fabricant, constructeur, marque; hersteller, fabrikat; fabrikant, fabricaat, merk; produsent; fabricante',
  model: 'modèle; typ, modell, typenbezeichnung; typenummer; typebetegnelse; modelo',
  serial: 'série; seriennummer, serien, seriennr, fabriknummer; serienummer, serienr',
  circuit: 'départ; stromkreis; stroomkring; kurs',
  likelihood:
    'probabilité, vraisemblance; wahrscheinlichkeit, eintrittswahrscheinlichkeit; kans, waarschijnlijkheid; sannsynlighet; probabilidad',
  consequence:
    'gravité; auswirkung, schadensausmaß, konsequenz, folgen, schwere; gevolg, effect, ernst; konsekvens; consecuencia',
  installedAt:
    'mise en service, date d installation; inbetriebnahme, einbaudatum, installationsdatum; installatiedatum, inbedrijfstelling; installert, installasjonsdato',
  movable: 'mobile; ortsveränderlich; verplaatsbaar; flyttbart',
  status: 'statut, état; zustand; toestand; tilstand',
  lastInspectionGrade:
    'degré inspection, type contrôle, niveau inspection, degré; prüftiefe, prüfart, art prüfung; inspectiegraad, inspectieniveau, soort inspectie, inspectietype; inspeksjonsgrad, inspeksjonstype, inspeksjonsnivå; grado inspección, tipo inspección, grado',
  result: 'résultat, conformité, avis; ergebnis, prüfergebnis; resultaat, oordeel; resultado',
  inspector:
    'inspecteur, contrôleur, vérificateur, par; prüfer, geprüft von, geprüft durch; geïnspecteerd door, door; inspektør, utført av, kontrollør',
  defects:
    'défauts, défaut, non conformités, non conformité, anomalie, écarts; mängel, offene mängel, mängelbeschreibung, befund; gebreken, gebrek, afwijkingen, afwijking, tekortkomingen, bevindingen; avvik, feil, mangler, funn; defectos, deficiencias',
  severity: 'priorité; priorität, mängelklasse, dringlichkeit; prioriteit; prioritet, alvorlighetsgrad; prioridad',
};
