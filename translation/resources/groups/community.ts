import type {AnyWording} from '../../wording';

export const en = {
  diveUnseen: 'This post’s dive isn’t shared with you, or has been deleted.',
  tabs: {
    label: 'Feed',
    following: 'Following',
    global: 'Global',
    spots: 'Spots',
    news: 'News',
  },
  empty: {
    following:
      'Nothing here yet. Open a diver’s page from the Global feed and follow them.',
    global: 'No posts yet. Stories, photos and tips from divers appear here.',
    spots: 'No posts about spots yet. Choose a spot when you write one.',
    news: 'No news from the maker yet. Look again later.',
  },
  guest: 'Sign in to post, like and comment.',
  seeAll: 'See all',
  refresh: 'Refresh',
  trends: 'Most dived in the last 30 days',
  diveCount_one: '{{count}} dive',
  diveCount_other: '{{count}} dives',
  kind: {
    story: 'Story',
    tip: 'Tip',
    spot: 'Spot update',
    news: 'News',
  },
  post: {
    title: 'Post',
    maker: 'The maker',
    like_one: 'Like, {{count}} like',
    like_other: 'Like, {{count}} likes',
    unlike_one: 'Take back your like, {{count}} like',
    unlike_other: 'Take back your like, {{count}} likes',
    likes_one: '{{count}} like',
    likes_other: '{{count}} likes',
    comments_one: '{{count}} comment',
    comments_other: '{{count}} comments',
    delete: 'Delete post',
    deleteTitle: 'Delete this post?',
    deleteText:
      'Its photos, likes and comments go with it. A linked dive stays in your logbook.',
    hidden:
      'Several people reported this post. Only you can see it until the maker has reviewed it.',
  },
  comment: {
    title: 'Comments',
    label: 'Your comment',
    send: 'Send comment',
    none: 'No comments yet.',
    delete: 'Delete comment',
    deleteTitle: 'Delete this comment?',
    deleteText: 'It is removed for everyone. This can’t be undone.',
  },
  report: {
    action: 'Report',
    reason: 'What is wrong with it?',
    reasons: {
      spam: 'Spam',
      abuse: 'Abuse',
      unsafe: 'Unsafe advice',
      other: 'Something else',
    },
    send: 'Send report',
    sent: 'Thank you. Your report was sent.',
    post: 'Report this post',
    hides:
      'A post that three people report is hidden until it has been reviewed.',
    comment: 'Report this comment',
    person: 'Report this account',
    reviewed:
      'The maker reviews your report. The person is not told who sent it.',
    repeated: 'You have reported this before, so it doesn’t count again.',
  },
  composer: {
    open: 'Write a post',
    title: 'New post',
    kind: 'Kind of post',
    text: 'Your post',
    public: 'Anyone can read your post, also without signing in.',
    linkDive: 'Link a dive',
    unlinkDive: 'Remove the dive',
    noDives: 'Your logbook has no dives yet.',
    followersOnly:
      'This dive is for followers. Everyone else sees the post without it.',
    publish: 'Publish',
    privateTitle: 'Make this dive public?',
    privateText:
      'This dive is private. Once it is public, anyone can see its date, site, depth, duration, temperature and photos. Notes and buddies stay private.',
    privateConfirm: 'Make public and publish',
  },
  more: 'Show more',
} as const;

export const fr: AnyWording<typeof en> = {
  diveUnseen:
    'La plongée de cette publication n’est pas partagée avec vous, ou a été supprimée.',
  tabs: {
    label: 'Fil',
    following: 'Suivis',
    global: 'Monde',
    spots: 'Spots',
    news: 'Actus',
  },
  empty: {
    following:
      'Rien ici pour l’instant. Ouvrez la page d’un plongeur depuis le fil Monde et suivez-le.',
    global:
      'Aucune publication pour l’instant. Les récits, photos et conseils des plongeurs s’affichent ici.',
    spots:
      'Aucune publication sur les spots pour l’instant. Choisissez un spot quand vous en écrivez une.',
    news: 'Aucune actualité du fabricant pour l’instant. Revenez plus tard.',
  },
  guest: 'Connectez-vous pour publier, aimer et commenter.',
  seeAll: 'Tout voir',
  refresh: 'Actualiser',
  trends: 'Les plus fréquentés ces 30 derniers jours',
  diveCount_one: '{{count}} plongée',
  diveCount_other: '{{count}} plongées',
  kind: {
    story: 'Récit',
    tip: 'Conseil',
    spot: 'Info spot',
    news: 'Actu',
  },
  post: {
    title: 'Publication',
    maker: 'Le fabricant',
    like_one: 'Aimer, {{count}} J’aime',
    like_other: 'Aimer, {{count}} J’aime',
    unlike_one: 'Retirer votre J’aime, {{count}} J’aime',
    unlike_other: 'Retirer votre J’aime, {{count}} J’aime',
    likes_one: '{{count}} J’aime',
    likes_other: '{{count}} J’aime',
    comments_one: '{{count}} commentaire',
    comments_other: '{{count}} commentaires',
    delete: 'Supprimer la publication',
    deleteTitle: 'Supprimer la publication\u00a0?',
    deleteText:
      'Ses photos, J’aime et commentaires sont supprimés avec elle. Une plongée liée reste dans votre carnet.',
    hidden:
      'Plusieurs personnes ont signalé cette publication. Elle n’est visible que par vous jusqu’à son examen par le fabricant.',
  },
  comment: {
    title: 'Commentaires',
    label: 'Votre commentaire',
    send: 'Envoyer le commentaire',
    none: 'Aucun commentaire pour l’instant.',
    delete: 'Supprimer le commentaire',
    deleteTitle: 'Supprimer ce commentaire\u00a0?',
    deleteText: 'Il sera supprimé pour tout le monde. C’est irréversible.',
  },
  report: {
    action: 'Signaler',
    reason: 'Quel est le problème\u00a0?',
    reasons: {
      spam: 'Spam',
      abuse: 'Abus',
      unsafe: 'Conseil dangereux',
      other: 'Autre chose',
    },
    send: 'Envoyer le signalement',
    sent: 'Merci. Votre signalement a été envoyé.',
    post: 'Signaler la publication',
    hides:
      'Une publication signalée par trois personnes est masquée jusqu’à son examen.',
    comment: 'Signaler le commentaire',
    person: 'Signaler le compte',
    reviewed:
      'Le fabricant examinera votre signalement. La personne ne saura pas qui l’a envoyé.',
    repeated:
      'Vous l’avez déjà signalé\u00a0: ce signalement ne compte pas une seconde fois.',
  },
  composer: {
    open: 'Écrire une publication',
    title: 'Nouvelle publication',
    kind: 'Type de publication',
    text: 'Votre publication',
    public:
      'Tout le monde peut lire votre publication, même sans se connecter.',
    linkDive: 'Lier une plongée',
    unlinkDive: 'Retirer la plongée',
    noDives: 'Votre carnet ne contient encore aucune plongée.',
    followersOnly:
      'Cette plongée est réservée aux abonnés. Les autres voient la publication sans elle.',
    publish: 'Publier',
    privateTitle: 'Rendre cette plongée publique\u00a0?',
    privateText:
      'Cette plongée est privée. Une fois publique, tout le monde peut voir sa date, son site, sa profondeur, sa durée, sa température et ses photos. Les notes et les binômes restent privés.',
    privateConfirm: 'Rendre publique et publier',
  },
  more: 'Afficher plus',
};

export const es: AnyWording<typeof en> = {
  diveUnseen:
    'La inmersión de esta publicación no se comparte contigo o se ha eliminado.',
  tabs: {
    label: 'Muro',
    following: 'Siguiendo',
    global: 'Global',
    spots: 'Puntos',
    news: 'Noticias',
  },
  empty: {
    following:
      'Aún no hay nada. Abre la página de un buceador desde el muro Global y síguelo.',
    global:
      'Aún no hay publicaciones. Aquí aparecen relatos, fotos y consejos de buceadores.',
    spots:
      'Aún no hay publicaciones sobre puntos de buceo. Elige un punto cuando escribas una.',
    news: 'Aún no hay noticias del fabricante. Vuelve más tarde.',
  },
  guest: 'Inicia sesión para publicar, dar me gusta y comentar.',
  seeAll: 'Ver todo',
  refresh: 'Actualizar',
  trends: 'Más buceados en los últimos 30 días',
  diveCount_one: '{{count}} inmersión',
  diveCount_other: '{{count}} inmersiones',
  kind: {
    story: 'Relato',
    tip: 'Consejo',
    spot: 'Novedad del punto',
    news: 'Noticia',
  },
  post: {
    title: 'Publicación',
    maker: 'El fabricante',
    like_one: 'Dar me gusta, {{count}} me gusta',
    like_other: 'Dar me gusta, {{count}} me gusta',
    unlike_one: 'Quitar tu me gusta, {{count}} me gusta',
    unlike_other: 'Quitar tu me gusta, {{count}} me gusta',
    likes_one: '{{count}} me gusta',
    likes_other: '{{count}} me gusta',
    comments_one: '{{count}} comentario',
    comments_other: '{{count}} comentarios',
    delete: 'Eliminar publicación',
    deleteTitle: '¿Eliminar esta publicación?',
    deleteText:
      'También se eliminan sus fotos, me gusta y comentarios. Si tiene una inmersión enlazada, esta sigue en tu diario.',
    hidden:
      'Varias personas han denunciado esta publicación. Solo tú puedes verla hasta que el fabricante la revise.',
  },
  comment: {
    title: 'Comentarios',
    label: 'Tu comentario',
    send: 'Enviar comentario',
    none: 'Aún no hay comentarios.',
    delete: 'Eliminar comentario',
    deleteTitle: '¿Eliminar este comentario?',
    deleteText: 'Se eliminará para todos. No se puede deshacer.',
  },
  report: {
    action: 'Denunciar',
    reason: '¿Cuál es el problema?',
    reasons: {
      spam: 'Spam',
      abuse: 'Abuso',
      unsafe: 'Consejo peligroso',
      other: 'Otro motivo',
    },
    send: 'Enviar denuncia',
    sent: 'Gracias. Tu denuncia se ha enviado.',
    post: 'Denunciar publicación',
    hides:
      'Una publicación denunciada por tres personas se oculta hasta que se revise.',
    comment: 'Denunciar comentario',
    person: 'Denunciar cuenta',
    reviewed:
      'El fabricante revisará tu denuncia. La persona no sabrá quién la ha enviado.',
    repeated: 'Ya lo habías denunciado, así que no cuenta de nuevo.',
  },
  composer: {
    open: 'Escribir publicación',
    title: 'Nueva publicación',
    kind: 'Tipo de publicación',
    text: 'Tu publicación',
    public: 'Cualquiera puede leer tu publicación, incluso sin iniciar sesión.',
    linkDive: 'Enlazar inmersión',
    unlinkDive: 'Quitar la inmersión',
    noDives: 'Tu diario aún no tiene inmersiones.',
    followersOnly:
      'Esta inmersión es para seguidores. Los demás ven la publicación sin ella.',
    publish: 'Publicar',
    privateTitle: '¿Hacer pública esta inmersión?',
    privateText:
      'Esta inmersión es privada. Cuando sea pública, cualquiera podrá ver su fecha, lugar, profundidad, duración, temperatura y fotos. Las notas y los compañeros siguen siendo privados.',
    privateConfirm: 'Hacer pública y publicar',
  },
  more: 'Ver más',
};

export const it: AnyWording<typeof en> = {
  diveUnseen:
    'L’immersione di questo post non è condivisa con te, o è stata eliminata.',
  tabs: {
    label: 'Feed',
    following: 'Seguiti',
    global: 'Globale',
    spots: 'Siti',
    news: 'Novità',
  },
  empty: {
    following:
      'Qui non c’è ancora nulla. Apri la pagina di un subacqueo dal feed Globale e seguilo.',
    global:
      'Ancora nessun post. Qui compaiono racconti, foto e consigli dei subacquei.',
    spots: 'Ancora nessun post sui siti. Scegli un sito quando ne scrivi uno.',
    news: 'Ancora nessuna novità dal produttore. Torna più tardi.',
  },
  guest: 'Accedi per pubblicare, mettere Mi piace e commentare.',
  seeAll: 'Vedi tutto',
  refresh: 'Aggiorna',
  trends: 'I più frequentati negli ultimi 30 giorni',
  diveCount_one: '{{count}} immersione',
  diveCount_other: '{{count}} immersioni',
  kind: {
    story: 'Racconto',
    tip: 'Consiglio',
    spot: 'Info sito',
    news: 'Novità',
  },
  post: {
    title: 'Post',
    maker: 'Il produttore',
    like_one: 'Metti Mi piace, {{count}} Mi piace',
    like_other: 'Metti Mi piace, {{count}} Mi piace',
    unlike_one: 'Togli il tuo Mi piace, {{count}} Mi piace',
    unlike_other: 'Togli il tuo Mi piace, {{count}} Mi piace',
    likes_one: '{{count}} Mi piace',
    likes_other: '{{count}} Mi piace',
    comments_one: '{{count}} commento',
    comments_other: '{{count}} commenti',
    delete: 'Elimina post',
    deleteTitle: 'Eliminare questo post?',
    deleteText:
      'Vengono eliminati anche foto, Mi piace e commenti. Un’immersione collegata resta nel tuo logbook.',
    hidden:
      'Più persone hanno segnalato questo post. Solo tu puoi vederlo finché il produttore non lo esamina.',
  },
  comment: {
    title: 'Commenti',
    label: 'Il tuo commento',
    send: 'Invia commento',
    none: 'Ancora nessun commento.',
    delete: 'Elimina commento',
    deleteTitle: 'Eliminare questo commento?',
    deleteText: 'Verrà rimosso per tutti. Non si può annullare.',
  },
  report: {
    action: 'Segnala',
    reason: 'Qual è il problema?',
    reasons: {
      spam: 'Spam',
      abuse: 'Abuso',
      unsafe: 'Consiglio pericoloso',
      other: 'Altro',
    },
    send: 'Invia segnalazione',
    sent: 'Grazie. La tua segnalazione è stata inviata.',
    post: 'Segnala questo post',
    hides:
      'Un post segnalato da tre persone viene nascosto finché non è stato esaminato.',
    comment: 'Segnala questo commento',
    person: 'Segnala questo account',
    reviewed:
      'Il produttore esaminerà la tua segnalazione. La persona non saprà chi l’ha inviata.',
    repeated: 'Lo avevi già segnalato, quindi non conta una seconda volta.',
  },
  composer: {
    open: 'Scrivi un post',
    title: 'Nuovo post',
    kind: 'Tipo di post',
    text: 'Il tuo post',
    public: 'Chiunque può leggere il tuo post, anche senza accedere.',
    linkDive: 'Collega un’immersione',
    unlinkDive: 'Rimuovi l’immersione',
    noDives: 'Il tuo logbook non ha ancora immersioni.',
    followersOnly:
      'Questa immersione è riservata ai follower. Gli altri vedono il post senza l’immersione.',
    publish: 'Pubblica',
    privateTitle: 'Rendere pubblica l’immersione?',
    privateText:
      'Questa immersione è privata. Una volta pubblica, chiunque può vederne data, sito, profondità, durata, temperatura e foto. Note e compagni restano privati.',
    privateConfirm: 'Rendi pubblica e posta',
  },
  more: 'Mostra altro',
};

export const pt: AnyWording<typeof en> = {
  diveUnseen:
    'O mergulho desta publicação tem visibilidade restrita ou foi apagado.',
  tabs: {
    label: 'Feed',
    following: 'Seguindo',
    global: 'Global',
    spots: 'Pontos',
    news: 'Notícias',
  },
  empty: {
    following:
      'Ainda não há nada aqui. Abra a página de um mergulhador no feed Global e siga-o.',
    global:
      'Ainda não há publicações. Aqui aparecem relatos, fotos e dicas de mergulhadores.',
    spots:
      'Ainda não há publicações sobre pontos de mergulho. Escolha um ponto ao escrever uma.',
    news: 'Ainda não há notícias do fabricante. Volte mais tarde.',
  },
  guest: 'Entre na sua conta para publicar, dar likes e comentar.',
  seeAll: 'Ver tudo',
  refresh: 'Atualizar',
  trends: 'Com mais mergulhos nos últimos 30 dias',
  diveCount_one: '{{count}} mergulho',
  diveCount_other: '{{count}} mergulhos',
  kind: {
    story: 'Relato',
    tip: 'Dica',
    spot: 'Novidade do ponto',
    news: 'Notícia',
  },
  post: {
    title: 'Publicação',
    maker: 'O fabricante',
    like_one: 'Dar like, {{count}} like',
    like_other: 'Dar like, {{count}} likes',
    unlike_one: 'Retirar o seu like, {{count}} like',
    unlike_other: 'Retirar o seu like, {{count}} likes',
    likes_one: '{{count}} like',
    likes_other: '{{count}} likes',
    comments_one: '{{count}} comentário',
    comments_other: '{{count}} comentários',
    delete: 'Apagar publicação',
    deleteTitle: 'Apagar esta publicação?',
    deleteText:
      'As fotos, os likes e os comentários também são apagados. Um mergulho associado continua no seu diário.',
    hidden:
      'Várias pessoas denunciaram esta publicação. Mais ninguém a vê até o fabricante a analisar.',
  },
  comment: {
    title: 'Comentários',
    label: 'O seu comentário',
    send: 'Enviar comentário',
    none: 'Ainda não há comentários.',
    delete: 'Apagar comentário',
    deleteTitle: 'Apagar este comentário?',
    deleteText: 'Será removido para todos. Não é possível desfazer.',
  },
  report: {
    action: 'Denunciar',
    reason: 'Qual é o problema?',
    reasons: {
      spam: 'Spam',
      abuse: 'Abuso',
      unsafe: 'Conselho perigoso',
      other: 'Outro motivo',
    },
    send: 'Enviar denúncia',
    sent: 'Agradecemos. A sua denúncia foi enviada.',
    post: 'Denunciar publicação',
    hides:
      'Uma publicação denunciada por três pessoas fica oculta até ser analisada.',
    comment: 'Denunciar comentário',
    person: 'Denunciar conta',
    reviewed:
      'O fabricante vai analisar a sua denúncia. A pessoa não saberá quem a enviou.',
    repeated: 'Já tinha feito esta denúncia, por isso ela não conta de novo.',
  },
  composer: {
    open: 'Escrever publicação',
    title: 'Nova publicação',
    kind: 'Tipo de publicação',
    text: 'A sua publicação',
    public:
      'Qualquer pessoa pode ler a sua publicação, mesmo sem entrar numa conta.',
    linkDive: 'Associar mergulho',
    unlinkDive: 'Remover o mergulho',
    noDives: 'O seu diário ainda não tem mergulhos.',
    followersOnly:
      'Este mergulho é para seguidores. As outras pessoas veem a publicação sem ele.',
    publish: 'Publicar',
    privateTitle: 'Tornar este mergulho público?',
    privateText:
      'Este mergulho é privado. Quando for público, qualquer pessoa poderá ver a data, o local, a profundidade, a duração, a temperatura e as fotos. As notas e os companheiros continuam privados.',
    privateConfirm: 'Tornar público e publicar',
  },
  more: 'Ver mais',
};

export const de: AnyWording<typeof en> = {
  diveUnseen:
    'Der Tauchgang dieses Beitrags ist nicht mit dir geteilt oder wurde gelöscht.',
  tabs: {
    label: 'Feed',
    following: 'Gefolgt',
    global: 'Global',
    spots: 'Spots',
    news: 'News',
  },
  empty: {
    following:
      'Noch nichts hier. Öffne im Feed „Global“ die Seite einer Person und folge ihr.',
    global:
      'Noch keine Beiträge. Hier erscheinen Berichte, Fotos und Tipps von Tauchern.',
    spots:
      'Noch keine Beiträge zu Spots. Wähle einen Spot, wenn du einen Beitrag schreibst.',
    news: 'Noch keine News vom Hersteller. Schau später wieder vorbei.',
  },
  guest: 'Melde dich an, um zu posten, zu liken und zu kommentieren.',
  seeAll: 'Alle ansehen',
  refresh: 'Aktualisieren',
  trends: 'Meistbetaucht in den letzten 30 Tagen',
  diveCount_one: '{{count}} Tauchgang',
  diveCount_other: '{{count}} Tauchgänge',
  kind: {
    story: 'Bericht',
    tip: 'Tipp',
    spot: 'Spot-Update',
    news: 'News',
  },
  post: {
    title: 'Beitrag',
    maker: 'Der Hersteller',
    like_one: 'Liken, {{count}} Like',
    like_other: 'Liken, {{count}} Likes',
    unlike_one: 'Like zurücknehmen, {{count}} Like',
    unlike_other: 'Like zurücknehmen, {{count}} Likes',
    likes_one: '{{count}} Like',
    likes_other: '{{count}} Likes',
    comments_one: '{{count}} Kommentar',
    comments_other: '{{count}} Kommentare',
    delete: 'Beitrag löschen',
    deleteTitle: 'Diesen Beitrag löschen?',
    deleteText:
      'Seine Fotos, Likes und Kommentare werden mitgelöscht. Ein verknüpfter Tauchgang bleibt in deinem Logbuch.',
    hidden:
      'Mehrere Personen haben diesen Beitrag gemeldet. Bis der Hersteller ihn geprüft hat, siehst nur du ihn.',
  },
  comment: {
    title: 'Kommentare',
    label: 'Dein Kommentar',
    send: 'Kommentar senden',
    none: 'Noch keine Kommentare.',
    delete: 'Kommentar löschen',
    deleteTitle: 'Diesen Kommentar löschen?',
    deleteText:
      'Er wird für alle entfernt. Das lässt sich nicht rückgängig machen.',
  },
  report: {
    action: 'Melden',
    reason: 'Was stimmt damit nicht?',
    reasons: {
      spam: 'Spam',
      abuse: 'Beleidigung',
      unsafe: 'Gefährlicher Rat',
      other: 'Etwas anderes',
    },
    send: 'Meldung senden',
    sent: 'Danke. Deine Meldung wurde gesendet.',
    post: 'Beitrag melden',
    hides:
      'Ein Beitrag, den drei Personen melden, wird bis zur Prüfung ausgeblendet.',
    comment: 'Kommentar melden',
    person: 'Konto melden',
    reviewed:
      'Der Hersteller prüft deine Meldung. Die Person erfährt nicht, von wem sie kommt.',
    repeated: 'Du hast das schon gemeldet, daher zählt es nicht noch einmal.',
  },
  composer: {
    open: 'Beitrag schreiben',
    title: 'Neuer Beitrag',
    kind: 'Art des Beitrags',
    text: 'Dein Beitrag',
    public: 'Alle können deinen Beitrag lesen, auch ohne Anmeldung.',
    linkDive: 'Tauchgang verknüpfen',
    unlinkDive: 'Tauchgang entfernen',
    noDives: 'Dein Logbuch hat noch keine Tauchgänge.',
    followersOnly:
      'Dieser Tauchgang ist für Follower. Alle anderen sehen den Beitrag ohne ihn.',
    publish: 'Posten',
    privateTitle: 'Tauchgang öffentlich machen?',
    privateText:
      'Dieser Tauchgang ist privat. Sobald er öffentlich ist, können alle Datum, Tauchplatz, Tiefe, Dauer, Temperatur und Fotos sehen. Notizen und Buddys bleiben privat.',
    privateConfirm: 'Öffentlich machen & posten',
  },
  more: 'Mehr anzeigen',
};

export const ko: AnyWording<typeof en> = {
  diveUnseen: '이 게시물의 다이빙은 공유되지 않았거나 삭제되었습니다.',
  tabs: {
    label: '피드',
    following: '팔로잉',
    global: '전체',
    spots: '포인트',
    news: '소식',
  },
  empty: {
    following:
      '아직 아무것도 없습니다. 전체 피드에서 다이버의 페이지를 열어 팔로우하세요.',
    global:
      '아직 게시물이 없습니다. 다이버들의 이야기, 사진, 팁이 여기에 표시됩니다.',
    spots: '아직 포인트 게시물이 없습니다. 게시물을 쓸 때 포인트를 선택하세요.',
    news: '아직 제조사 소식이 없습니다. 나중에 다시 확인하세요.',
  },
  guest: '게시물, 좋아요, 댓글을 남기려면 로그인하세요.',
  seeAll: '모두 보기',
  refresh: '새로 고침',
  trends: '최근 30일간 다이빙이 가장 많은 곳',
  diveCount_one: '다이빙 {{count}}회',
  diveCount_other: '다이빙 {{count}}회',
  kind: {
    story: '이야기',
    tip: '팁',
    spot: '포인트 소식',
    news: '소식',
  },
  post: {
    title: '게시물',
    maker: '제조사',
    like_one: '좋아요 누르기, 좋아요 {{count}}개',
    like_other: '좋아요 누르기, 좋아요 {{count}}개',
    unlike_one: '좋아요 취소, 좋아요 {{count}}개',
    unlike_other: '좋아요 취소, 좋아요 {{count}}개',
    likes_one: '좋아요 {{count}}개',
    likes_other: '좋아요 {{count}}개',
    comments_one: '댓글 {{count}}개',
    comments_other: '댓글 {{count}}개',
    delete: '게시물 삭제',
    deleteTitle: '이 게시물을 삭제할까요?',
    deleteText:
      '사진, 좋아요, 댓글도 함께 삭제됩니다. 연결된 다이빙은 로그북에 남습니다.',
    hidden:
      '여러 명이 이 게시물을 신고했습니다. 제조사의 검토가 끝날 때까지 나만 볼 수 있습니다.',
  },
  comment: {
    title: '댓글',
    label: '내 댓글',
    send: '댓글 등록',
    none: '아직 댓글이 없습니다.',
    delete: '댓글 삭제',
    deleteTitle: '이 댓글을 삭제할까요?',
    deleteText: '모든 사람에게서 삭제되며 되돌릴 수 없습니다.',
  },
  report: {
    action: '신고',
    reason: '어떤 문제가 있나요?',
    reasons: {
      spam: '스팸',
      abuse: '욕설·괴롭힘',
      unsafe: '위험한 조언',
      other: '기타',
    },
    send: '신고 보내기',
    sent: '감사합니다. 신고가 접수되었습니다.',
    post: '게시물 신고',
    hides: '세 명이 신고한 게시물은 검토가 끝날 때까지 숨겨집니다.',
    comment: '댓글 신고',
    person: '계정 신고',
    reviewed:
      '제조사가 신고를 검토합니다. 상대방에게 신고자는 알려지지 않습니다.',
    repeated: '이미 신고한 항목이므로 다시 집계되지 않습니다.',
  },
  composer: {
    open: '게시물 쓰기',
    title: '새 게시물',
    kind: '게시물 종류',
    text: '내용',
    public: '게시물은 로그인하지 않아도 누구나 읽을 수 있습니다.',
    linkDive: '다이빙 연결',
    unlinkDive: '다이빙 연결 해제',
    noDives: '로그북에 아직 다이빙이 없습니다.',
    followersOnly:
      '이 다이빙은 팔로워에게만 공개됩니다. 다른 사람에게는 다이빙 없이 게시물만 표시됩니다.',
    publish: '게시',
    privateTitle: '이 다이빙을 전체 공개할까요?',
    privateText:
      '이 다이빙은 비공개입니다. 전체 공개하면 누구나 날짜, 장소, 수심, 다이빙 시간, 수온, 사진을 볼 수 있습니다. 메모와 버디는 비공개로 유지됩니다.',
    privateConfirm: '전체 공개 후 게시',
  },
  more: '더 보기',
};
