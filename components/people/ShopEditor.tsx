import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {readServices, readWebsite} from '../../diving/community';
import {communityLimits, shopSchema, type Coordinates} from '../../models';
import {failureOf, useDescribeShopMutation} from '../../store';
import {FormPage} from '../community/FormPage';
import {FormText} from '../community/FormText';
import {useLeaveGuard} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {PositionField} from '../spots/PositionField';

const rules = shopSchema.shape;

export const ShopEditor = ({
  navigation,
  route,
}: ScreenProps<'ShopEditor'>): ReactElement => {
  const {t} = useTranslation();
  const {shop} = route.params;
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {
      name: shop?.name ?? '',
      services: shop?.services.join('\n') ?? '',
      website: shop?.website ?? '',
      position: shop && {lat: shop.lat, lng: shop.lng},
    },
  });
  const [describeShop, {isLoading, error}] = useDescribeShopMutation();
  const {question, leave} = useLeaveGuard(formState.isDirty);

  const save = handleSubmit(async ({name, services, website, position}) => {
    const saved = await describeShop({
      name,
      services: readServices(services),
      website: readWebsite(website),
      ...(position as Coordinates),
    });
    if (!saved.error) {
      leave(navigation.goBack);
    }
  });

  return (
    <FormPage
      action={t('common.save')}
      busy={isLoading}
      failure={failureOf(error)}
      formState={formState}
      onSubmit={save}>
      <FormText
        control={control}
        name="name"
        rule={rules.name}
        label={t('people.shop.name')}
      />
      <FormText
        multiline
        control={control}
        name="services"
        rule={text =>
          rules.services.safeParse(readServices(text)).success
            ? null
            : t('people.shop.servicesFault', {
                most: communityLimits.services,
                max: communityLimits.name,
              })
        }
        label={t('people.shop.services')}
        hint={t('people.shop.servicesHint')}
      />
      <FormText
        control={control}
        name="website"
        rule={text =>
          rules.website.safeParse(readWebsite(text)).success
            ? null
            : t('people.shop.websiteFault')
        }
        label={t('people.shop.website')}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <PositionField control={control} name="position" />
      {question}
    </FormPage>
  );
};
