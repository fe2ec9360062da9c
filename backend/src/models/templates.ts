import type { Template } from '@quipstash/core/models/template';
import { getFirestore, type CollectionReference } from 'firebase-admin/firestore';

import { getQueryData } from './references';

export interface TemplateDocument extends Template {
  formatVersion: number;
  /** The catalogue is listed in ascending order of this value. */
  sortIndex: number;
  /** The SHA-256 of the file from which the picture was rendered. */
  sourceHash: string;
}

function getTemplatesCollection(): CollectionReference<TemplateDocument> {
  return getFirestore().collection('templates') as CollectionReference<TemplateDocument>;
}

export function listTemplates(): Promise<TemplateDocument[]> {
  return getQueryData(getTemplatesCollection().orderBy('sortIndex'));
}

/** Writes all `templates` in one atomic commit. */
export async function putTemplates(templates: TemplateDocument[]): Promise<void> {
  const batch = getFirestore().batch();
  for (const template of templates) batch.set(getTemplatesCollection().doc(template.id), template);
  await batch.commit();
}
