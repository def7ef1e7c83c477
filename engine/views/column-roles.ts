import { foldAccents } from '@/engine/table/fold-text';

// English, Spanish, French and Italian header words, in the form that `foldAccents` returns.
const ROLE_WORDS = {
  title:
    'task|title|name|item|chore|to ?do|event|product|project|subject|symbol|ticker|tarea|titulo|nombre|articulo|evento|producto|proyecto|tache|titre|nom|article|evenement|produit|projet|attivita|compito|titolo|nome|articolo|prodotto|progetto',
  description: 'description|detail|merchant|payee|descripcion|concepto|libelle|descrizione',
  status: 'status|stage|state|phase|estado|etapa|fase|statut|etat|etape|stato',
  category: 'category|categories|type|group|tag|categoria|tipo|grupo|categorie|groupe|gruppo',
  type: 'type|tipo',
  amount:
    'amount|how much|cost|price|total|spent|spend|spending|debit|withdrawal|(?:money|paid) out|value|balance|saved|importe|monto|coste|precio|gasto|valor|montant|cout|prix|depense|valeur|importo|costo|prezzo|spesa|valore|totale',
  unitPrice: 'price|unit|precio|unitario|prix|unitaire|prezzo',
  balance: 'balance|running|cumulative|saldo|solde',
  maximum:
    'max|maximum|goal|target|budget|limit|meta|objetivo|presupuesto|limite|objectif|obiettivo',
  rating: 'rating|stars|valoracion|estrellas|evaluation|etoiles|valutazione|stelle|voto',
  date: 'date|day|when|fecha|dia|jour|data|giorno',
  dueDate: 'due|deadline|vence|vencimiento|plazo|echeance|scadenza',
  birthday:
    'birth ?day|birth|birthdate|born|dob|anniversary|cumpleanos|nacimiento|anniversaire|naissance|compleanno|nascita',
  lastDone: 'last|ultim[oa]|derniere?',
  interval:
    'every|interval|frequency|repeat|cada|intervalo|frecuencia|tous les|intervalle|frequence|ogni|intervallo|frequenza',
  done: 'done|completed?|finished|bought|hech[oa]|completad[oa]|fait|terminee?|fatto|completat[oa]',
  image: 'image|photo|picture|cover|avatar|logo|poster|imagen|foto|portada|immagine|copertina',
  link: 'url|link|website|qr|code|enlace|codigo|lien|site|sito|codice',
  front: 'front|question|word|term|anverso|pregunta|palabra|recto|mot|fronte|domanda|parola',
  back: 'back|answer|meaning|translation|definition|reverso|respuesta|significado|traduccion|verso|reponse|traduction|retro|risposta|significato|traduzione',
  phone: 'phone|mobile|tel|telephone|telefono|movil|portable|cellulare',
  email: 'e ?mail|correo|courriel',
  identifier:
    'id|ref|sku|isbn|year|zip|postcode|phone|mobile|tel|ano|telefono|annee|telephone|anno',
} as const;

export type ColumnRole = keyof typeof ROLE_WORDS;

/** Tests whether a column's name holds one of the role's words, singular or plural. */
export function hasRole(columnName: string, role: ColumnRole): boolean {
  const words = foldAccents(columnName.replace(/([a-z])([A-Z])/g, '$1 $2')).replace(/[_-]/g, ' ');
  return new RegExp(`\\b(?:${ROLE_WORDS[role]})s?\\b`).test(words);
}
