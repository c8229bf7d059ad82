// Model-compiled, and not reviewed by a clinician or pharmacist. Brands are search aliases only.
import { MEDICATION_CLASSES, type MedicationClass } from '../types/medication';

type Substance = [en: string, fr: string, ...aliases: string[]];

const SUBSTANCES_BY_CLASS: Record<MedicationClass, Substance[]> = {
  triptan: [
    ['Sumatriptan', 'Sumatriptan', 'Imigrane', 'Imiject', 'Imitrex', 'Imigran'],
    ['Zolmitriptan', 'Zolmitriptan', 'Zomig', 'Zomigoro'],
    ['Rizatriptan', 'Rizatriptan', 'Maxalt', 'Maxaltlyo'],
    ['Eletriptan', 'Élétriptan', 'Relpax'],
    ['Naratriptan', 'Naratriptan', 'Naramig', 'Amerge'],
    ['Almotriptan', 'Almotriptan', 'Almogran', 'Axert'],
    ['Frovatriptan', 'Frovatriptan', 'Tigreat', 'Isimig', 'Frova'],
    ['Sumatriptan + naproxen', 'Sumatriptan + naproxène', 'Treximet', 'Suvexx'],
  ],
  nsaid: [
    ['Ibuprofen', 'Ibuprofène', 'Advil', 'Nurofen', 'Spifen', 'Motrin'],
    ['Naproxen', 'Naproxène', 'Apranax', 'Aleve', 'Naprosyn'],
    ['Ketoprofen', 'Kétoprofène', 'Profémigr', 'Bi-Profénid'],
    ['Diclofenac', 'Diclofénac', 'Voltarène', 'Cambia'],
    ['Aspirin', 'Aspirine', 'Aspégic'],
  ],
  analgesic: [
    [
      'Paracetamol',
      'Paracétamol',
      'Acetaminophen',
      'Doliprane',
      'Dafalgan',
      'Efferalgan',
      'Tylenol',
      'Panadol',
    ],
  ],
  combinationAnalgesic: [
    [
      'Aspirin + paracetamol + caffeine',
      'Aspirine + paracétamol + caféine',
      'Excedrin',
      'Actron',
      'Anadin Extra',
    ],
    ['Paracetamol + caffeine', 'Paracétamol + caféine', 'Panadol Extra'],
    [
      'Paracetamol + codeine',
      'Paracétamol + codéine',
      'Codoliprane',
      'Dafalgan codéine',
      'Klipal',
      'Prontalgine',
      'Co-codamol',
    ],
    ['Paracetamol + tramadol', 'Paracétamol + tramadol', 'Ixprim', 'Zaldiar'],
    ['Paracetamol + opium', 'Paracétamol + opium', 'Lamaline', 'Izalgi'],
    ['Butalbital combination', 'Association au butalbital', 'Butalbital', 'Fioricet', 'Fiorinal'],
  ],
  opioid: [
    ['Tramadol', 'Tramadol', 'Topalgic', 'Contramal', 'Ultram'],
    ['Codeine', 'Codéine'],
  ],
  ergot: [
    ['Dihydroergotamine', 'Dihydroergotamine', 'Diergospray', 'Migranal', 'Trudhesa'],
    [
      'Ergotamine + caffeine',
      'Ergotamine + caféine',
      'Ergotamine',
      'Gynergène caféiné',
      'Cafergot',
    ],
  ],
  gepant: [
    ['Rimegepant', 'Rimégépant', 'Vydura', 'Nurtec'],
    ['Ubrogepant', 'Ubrogépant', 'Ubrelvy'],
    ['Zavegepant', 'Zavégépant', 'Zavzpret'],
  ],
  preventive: [
    ['Propranolol', 'Propranolol', 'Avlocardyl', 'Inderal'],
    ['Metoprolol', 'Métoprolol', 'Seloken', 'Lopressor'],
    ['Candesartan', 'Candésartan', 'Atacand'],
    ['Amitriptyline', 'Amitriptyline', 'Laroxyl', 'Elavil'],
    ['Nortriptyline', 'Nortriptyline'],
    ['Venlafaxine', 'Venlafaxine', 'Effexor'],
    ['Topiramate', 'Topiramate', 'Epitomax', 'Topamax'],
    ['Valproate', 'Valproate', 'Dépakine', 'Depakote'],
    ['Flunarizine', 'Flunarizine', 'Sibélium'],
    ['Pizotifen', 'Pizotifène', 'Sanmigran'],
    ['Oxetorone', 'Oxétorone', 'Nocertone'],
    ['Atogepant', 'Atogépant', 'Aquipta', 'Qulipta'],
    ['Botulinum toxin A', 'Toxine botulique A', 'Botox'],
  ],
  antiCgrp: [
    ['Erenumab', 'Érénumab', 'Aimovig'],
    ['Galcanezumab', 'Galcanézumab', 'Emgality'],
    ['Fremanezumab', 'Frémanézumab', 'Ajovy'],
    ['Eptinezumab', 'Eptinézumab', 'Vyepti'],
  ],
  other: [
    ['Lasmiditan', 'Lasmiditan', 'Rayvow', 'Reyvow'],
    ['Metoclopramide', 'Métoclopramide', 'Primpéran'],
    ['Domperidone', 'Dompéridone', 'Motilium'],
  ],
};

export interface CatalogEntry {
  /** Stored as `Medication.externalRef`. It derives from `en`, so an English name never changes. */
  id: string;
  class: MedicationClass;
  en: string;
  fr: string;
  aliases: string[];
}

export const MEDICATION_CATALOG: CatalogEntry[] = MEDICATION_CLASSES.flatMap((medicationClass) =>
  SUBSTANCES_BY_CLASS[medicationClass].map(([en, fr, ...aliases]) => ({
    id: en.toLowerCase(),
    class: medicationClass,
    en,
    fr,
    aliases,
  })),
);
