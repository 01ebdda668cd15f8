import adagio from '../../../assets/glossary/adagio.webp';
import allonge from '../../../assets/glossary/allonge.webp';
import aplomb from '../../../assets/glossary/aplomb.webp';
import arabesque from '../../../assets/glossary/arabesque.webp';
import armsFront from '../../../assets/glossary/arms-front.webp';
import armsLow from '../../../assets/glossary/arms-low.webp';
import armsOverhead from '../../../assets/glossary/arms-overhead.webp';
import armsSide from '../../../assets/glossary/arms-side.webp';
import attitude from '../../../assets/glossary/attitude.webp';
import balance from '../../../assets/glossary/balance.webp';
import cambre from '../../../assets/glossary/cambre.webp';
import changement from '../../../assets/glossary/changement.webp';
import couDePied from '../../../assets/glossary/cou-de-pied.webp';
import croise from '../../../assets/glossary/croise.webp';
import degage from '../../../assets/glossary/degage.webp';
import demiPointe from '../../../assets/glossary/demi-pointe.webp';
import developpe from '../../../assets/glossary/developpe.webp';
import echappe from '../../../assets/glossary/echappe.webp';
import efface from '../../../assets/glossary/efface.webp';
import enCroix from '../../../assets/glossary/en-croix.webp';
import enDedans from '../../../assets/glossary/en-dedans.webp';
import enDehors from '../../../assets/glossary/en-dehors.webp';
import epaulement from '../../../assets/glossary/epaulement.webp';
import fifthPosition from '../../../assets/glossary/fifth-position.webp';
import firstPosition from '../../../assets/glossary/first-position.webp';
import flex from '../../../assets/glossary/flex.webp';
import fondu from '../../../assets/glossary/fondu.webp';
import fourthPosition from '../../../assets/glossary/fourth-position.webp';
import frappe from '../../../assets/glossary/frappe.webp';
import glissade from '../../../assets/glossary/glissade.webp';
import grandBattement from '../../../assets/glossary/grand-battement.webp';
import grandPlie from '../../../assets/glossary/grand-plie.webp';
import jete from '../../../assets/glossary/jete.webp';
import parallel from '../../../assets/glossary/parallel.webp';
import pasDeBourree from '../../../assets/glossary/pas-de-bourree.webp';
import pasDeChat from '../../../assets/glossary/pas-de-chat.webp';
import penche from '../../../assets/glossary/penche.webp';
import pique from '../../../assets/glossary/pique.webp';
import pirouette from '../../../assets/glossary/pirouette.webp';
import plie from '../../../assets/glossary/plie.webp';
import portDeBras from '../../../assets/glossary/port-de-bras.webp';
import releve from '../../../assets/glossary/releve.webp';
import releveLent from '../../../assets/glossary/releve-lent.webp';
import retire from '../../../assets/glossary/retire.webp';
import reverence from '../../../assets/glossary/reverence.webp';
import rondDeJambe from '../../../assets/glossary/rond-de-jambe.webp';
import saute from '../../../assets/glossary/saute.webp';
import secondPosition from '../../../assets/glossary/second-position.webp';
import soutenu from '../../../assets/glossary/soutenu.webp';
import standingLeg from '../../../assets/glossary/standing-leg.webp';
import tempsLie from '../../../assets/glossary/temps-lie.webp';
import tendu from '../../../assets/glossary/tendu.webp';
import thirdPosition from '../../../assets/glossary/third-position.webp';
import turnout from '../../../assets/glossary/turnout.webp';
import type { TermId } from '../../domain/glossary/glossary';

/** Rendered by `npm run media:art -- glossary`. */
export const TERM_IMAGES: Record<TermId, number> = {
  adagio,
  allonge,
  aplomb,
  arabesque,
  'arms-front': armsFront,
  'arms-low': armsLow,
  'arms-overhead': armsOverhead,
  'arms-side': armsSide,
  attitude,
  balance,
  cambre,
  changement,
  'cou-de-pied': couDePied,
  croise,
  degage,
  'demi-pointe': demiPointe,
  developpe,
  echappe,
  efface,
  'en-croix': enCroix,
  'en-dedans': enDedans,
  'en-dehors': enDehors,
  epaulement,
  'fifth-position': fifthPosition,
  'first-position': firstPosition,
  flex,
  fondu,
  'fourth-position': fourthPosition,
  frappe,
  glissade,
  'grand-battement': grandBattement,
  'grand-plie': grandPlie,
  jete,
  parallel,
  'pas-de-bourree': pasDeBourree,
  'pas-de-chat': pasDeChat,
  penche,
  pique,
  pirouette,
  plie,
  'port-de-bras': portDeBras,
  releve,
  'releve-lent': releveLent,
  retire,
  reverence,
  'rond-de-jambe': rondDeJambe,
  saute,
  'second-position': secondPosition,
  soutenu,
  'standing-leg': standingLeg,
  'temps-lie': tempsLie,
  tendu,
  'third-position': thirdPosition,
  turnout,
};
