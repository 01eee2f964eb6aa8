import { isCalculated, linkedClassIdOf, propertyValue, type DataObject, type Property } from '@rowlark/core';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/ButtonRow';
import { ObjectPicker } from '../../../components/fields';
import { Button, Card, ListRow, SectionTitle } from '../../../components/ui';
import { useSnapshot } from '../../../context/account';
import { useDescribeObject } from '../../../hooks/useDescribeObject';
import type { ClassData } from '../../../services/store/snapshot';
import { useAdding } from '../useAdding';

const SHOWN_AT_ONCE = 5;

const open = ({ classId, id }: DataObject): void => router.push(`/class/${classId}/object/${id}`);

interface SectionProps {
  linking: ClassData;
  link: Property;
  title: string;
  objectId: string;
}

function LinkSection({ linking, link, title, objectId }: SectionProps): ReactNode {
  const describeObject = useDescribeObject();
  const add = useAdding();
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const objects = useMemo(
    () => linking.objects.filter((object) => propertyValue(object, link) === objectId).reverse(),
    [link, linking.objects, objectId],
  );
  // Each of them would only repeat this object's title.
  const properties = useMemo(
    () => linking.properties.filter((other) => other !== link),
    [link, linking.properties],
  );
  return (
    <>
      <SectionTitle title={title} note={t('common.objectCount', { count: objects.length })} />
      <Card role="group" aria-label={title}>
        {objects.slice(0, SHOWN_AT_ONCE).map((object) => (
          <ListRow key={object.id} {...describeObject(properties, object)} onPress={() => open(object)} />
        ))}
        <ButtonRow>
          {objects.length > SHOWN_AT_ONCE ? (
            <Button
              look="plain"
              label={t('objectEditor.linking.all', { count: objects.length })}
              onPress={() => setShowsAll(true)}
            />
          ) : null}
          {isCalculated(link) ? null : (
            <Button
              look="plain"
              icon="add"
              label={t('objectEditor.linking.add')}
              accessibilityLabel={t('objectEditor.linking.addTo', { title })}
              onPress={() => add(linking.id, { link: link.id, to: objectId })}
            />
          )}
        </ButtonRow>
      </Card>
      {showsAll ? (
        <ObjectPicker
          title={title}
          properties={properties}
          items={objects}
          onPick={open}
          onClose={() => setShowsAll(false)}
        />
      ) : null}
    </>
  );
}

/** For each property that links to this object's class, the objects that link here, the newest first. */
export function LinkingObjects({ classId, objectId }: { classId: string; objectId: string }): ReactNode {
  const classes = useSnapshot((snapshot) => snapshot.classes);
  return classes.flatMap((linking) => {
    const links = linking.properties.filter((property) => linkedClassIdOf(property) === classId);
    const isPlain = links.length === 1 && linking.id !== classId;
    return links.map((link) => (
      <LinkSection
        key={link.id}
        linking={linking}
        link={link}
        title={isPlain ? linking.name : `${linking.name} · ${link.name}`}
        objectId={objectId}
      />
    ));
  });
}
