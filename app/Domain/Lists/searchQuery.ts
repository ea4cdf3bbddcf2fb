import type { Project } from '@Domain/Projects/project';
import type { OpenRecords } from '@Domain/Records/openRecords';
import { compareByOrder } from '@Domain/Records/order';
import { normalizeSearchText } from '@Domain/Text/normalizeSearchText';

export const MAX_QUERY_LENGTH = 200;

/** One word of a query. A result matches every term. */
export interface SearchTerm {
  text: string;
  /** The projects whose title contains `text`. Their tasks match the term too. */
  projectIds: string[];
}

interface ProjectEntry {
  project: Project;
  normalizedTitle: string;
  /** The title and the notes. */
  normalizedText: string;
}

const entryCache = new WeakMap<OpenRecords['projects'], ProjectEntry[]>();

function getProjectEntries(projects: OpenRecords['projects']): ProjectEntry[] {
  const entries =
    entryCache.get(projects) ??
    [...projects.values()].sort(compareByOrder).map((project) => ({
      project,
      normalizedTitle: normalizeSearchText(project.title),
      normalizedText: normalizeSearchText(`${project.title} ${project.notes}`),
    }));
  entryCache.set(projects, entries);
  return entries;
}

/** Returns no terms for a blank `query`, or one that is longer than `MAX_QUERY_LENGTH`. */
export function parseSearchQuery(query: string, projects: OpenRecords['projects']): SearchTerm[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const words = new Set(normalizeSearchText(query).split(/\s+/).filter(Boolean));
  return [...words].map((text) => ({
    text,
    projectIds: getProjectEntries(projects)
      .filter((entry) => entry.normalizedTitle.includes(text))
      .map((entry) => entry.project.id),
  }));
}

export function searchProjects(
  projects: OpenRecords['projects'],
  terms: readonly SearchTerm[],
): Project[] {
  if (terms.length === 0) return [];
  let entries = getProjectEntries(projects);
  for (const { text } of terms)
    entries = entries.filter((entry) => entry.normalizedText.includes(text));
  return entries.map((entry) => entry.project);
}
