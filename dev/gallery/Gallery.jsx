import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { useFonts } from 'expo-font';
import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { QueryState, Screen } from '@/Components/Common';
import { fontFiles } from '@/theme/fontFiles';
import { LessonPlayer } from './LessonPlayer';
import { ProblemList } from './ProblemList';
import { UnitList } from './UnitList';
import { useAddress } from './useAddress';

function Pages({ apiUrl }) {
  const [{ grade = 1, lesson, problem }, goTo] = useAddress();
  const path = lesson ? `lessons/${encodeURIComponent(lesson)}` : 'units';
  const query = useQuery({
    queryKey: [apiUrl, path],
    queryFn: async () => (await axios.get(`${apiUrl}/api/gallery/${path}`)).data,
    retry: false,
  });
  const openProblem = (index) => goTo({ grade, lesson, problem: index + 1 });

  if (!query.data)
    return (
      <Screen>
        <QueryState query={query} />
      </Screen>
    );
  if (!lesson)
    return (
      <UnitList
        units={query.data}
        grade={Number(grade)}
        onGrade={(chosen) => goTo({ grade: chosen })}
        onLesson={(key) => goTo({ grade, lesson: key })}
      />
    );
  if (!query.data.problems[problem - 1])
    return <ProblemList lesson={query.data} onOpen={openProblem} onBack={() => goTo({ grade })} />;
  return (
    <LessonPlayer
      key={problem}
      problems={query.data.problems}
      index={problem - 1}
      onOpen={openProblem}
      onLeave={() => goTo({ grade, lesson })}
    />
  );
}

/** Every problem of the course in the real player, with no account and nothing recorded. */
export default function Gallery({ apiUrl }) {
  const [fontsLoaded] = useFonts(fontFiles);
  const [queryClient] = useState(() => new QueryClient());
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        {fontsLoaded && <Pages apiUrl={apiUrl} />}
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
