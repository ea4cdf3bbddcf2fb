export type ProFeature =
  | 'calendar'
  | 'planning'
  | 'routines'
  | 'focus'
  | 'projects'
  | 'classes'
  | 'perspectives'
  | 'sync'
  | 'watch';
