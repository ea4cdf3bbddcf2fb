import { useState, type ReactNode } from 'react';

import { IconBadge } from '@Components/Base/IconBadge';
import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { SectionHeader } from '@Components/Base/SectionHeader';
import { NameInput } from '@Components/Form/NameInput';
import { DetailHeading } from '@Components/Layout/DetailHeading';
import { NewProjectRow } from '@Components/Projects/NewProjectRow';
import { ProjectRow } from '@Components/Projects/ProjectRow';
import { CATEGORIES } from '@Constants/categories';
import type { Area } from '@Domain/Areas/area';
import { renameArea, validateAreaTitle } from '@Domain/Areas/areaCommands';
import { describeAreaContents, type AreaContents } from '@Domain/Areas/areaContents';
import { useCommand } from '@Hooks/useCommand';
import { useProjectSummaries } from '@Hooks/useProjectSummaries';
import { useRecords } from '@Hooks/useRecords';
import { useReorderAction } from '@Hooks/useReorderAction';

const PAGE_SIZE = 15;

/** The area's editable name and its projects, which are paged because a header is not virtualized. */
export function AreaHeader({ area, contents }: { area: Area; contents: AreaContents }): ReactNode {
  const executeCommand = useCommand();
  const createReorderAction = useReorderAction('projects');
  const areas = useRecords((records) => records.areas);
  const summaries = useProjectSummaries(contents.projects);
  const [maxRowCount, setMaxRowCount] = useState(PAGE_SIZE);

  function saveTitle(title: string): boolean {
    return executeCommand((records) => renameArea(area.id, title, records.areas)) !== undefined;
  }

  return (
    <>
      <DetailHeading
        leading={<IconBadge {...CATEGORIES.area} size={56} />}
        subtitle={describeAreaContents(contents)}
      >
        <NameInput
          name={area.title}
          validateName={(title) => validateAreaTitle(title, areas, area.id)}
          onSave={saveTitle}
        />
      </DetailHeading>
      <SectionHeader title="Projects" action={createReorderAction(area.title, contents.projects)} />
      <ListGroup>
        {summaries.slice(0, maxRowCount).map((summary) => (
          <ProjectRow key={summary.project.id} {...summary} />
        ))}
        {summaries.length > maxRowCount && (
          <ListRow
            title="Show more"
            icon="ellipsis-horizontal"
            value={String(summaries.length - maxRowCount)}
            trailing={null}
            onPress={() => setMaxRowCount(maxRowCount + PAGE_SIZE)}
          />
        )}
        <NewProjectRow areaId={area.id} />
      </ListGroup>
    </>
  );
}
