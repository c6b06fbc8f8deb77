import type { Person } from '@campus-ride/domain/console/records';
import type { ReactElement } from 'react';
import { CallButton } from './call-button';
import { InitialsAvatar } from './initials-avatar';
import { ListRow, RowList } from './list-row';

export function PeopleList({ people }: { people: Person[] }): ReactElement {
  return (
    <RowList label="People">
      {people.map(({ name, description, phone, account }, index) => (
        <ListRow
          key={index}
          leading={<InitialsAvatar name={name} />}
          title={name}
          subtitle={description}
          path={account ? `/${account.type}s/${account.id}` : undefined}
          trailing={phone && <CallButton name={name} phone={phone} />}
        />
      ))}
    </RowList>
  );
}
